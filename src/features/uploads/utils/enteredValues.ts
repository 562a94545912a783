import fieldTexts from '@/i18n/locales/en/uploads.json';
import type { Formatter } from '@/shared/utils';

type FieldName = keyof typeof fieldTexts.fields;

function isFieldName(name: string): name is FieldName {
  return name in fieldTexts.fields;
}

function formatValue(
  name: FieldName,
  value: string,
  format: Formatter,
): string {
  switch (name) {
    case 'agreedTime':
      return format.formatDateTime(value);
    case 'deadline':
      return format.formatDate(value);
    default:
      return value;
  }
}

/** Returns the fields of a request body that have a label, and so no ID or enum. */
export function listEnteredValues(
  body: object | undefined,
  format: Formatter,
): { name: FieldName; text: string }[] {
  return Object.entries(body ?? {}).flatMap(([name, value]) =>
    isFieldName(name) && typeof value === 'string' && value !== ''
      ? { name, text: formatValue(name, value, format) }
      : [],
  );
}
