const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

export interface Html {
  markup: string;
}

type HtmlValue = string | Html | false | null | HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (Array.isArray(value)) {
    return value.map(toMarkup).join('');
  }
  if (typeof value === 'string') {
    return value.replace(/[&<>"']/g, character => ENTITIES[character] ?? '');
  }
  return value ? value.markup : '';
}

/** A template tag that escapes every interpolated string. */
export function markup(
  strings: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return {
    markup: strings
      .map((text, index) => text + toMarkup(values[index] ?? null))
      .join(''),
  };
}
