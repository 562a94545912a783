// Android cannot read a row above 2 MB, and a UTF-16 unit takes up to 3 bytes.
const MAX_ROW_LENGTH = 600_000;
// No JSON text starts with it, and no key of a value contains it.
const PART_MARKER = '#';
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

type Row = [key: string, text: string];

function getPartKey(key: string, index: number): string {
  return `${key}${PART_MARKER}${index}`;
}

export function isPartKey(key: string): boolean {
  return key.includes(PART_MARKER);
}

export function getOwnerKey(partKey: string): string {
  return partKey.slice(0, partKey.indexOf(PART_MARKER));
}

/** A long `json` is stored in parts, and the row of `key` holds their count. */
export function splitIntoRows(key: string, json: string): Row[] {
  if (json.length <= MAX_ROW_LENGTH) {
    return [[key, json]];
  }
  const parts: Row[] = [];
  for (let start = 0; start < json.length;) {
    let end = start + MAX_ROW_LENGTH;
    // Half of a surrogate pair has no UTF-8 encoding.
    if ((json.codePointAt(end - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) {
      end += 1;
    }
    parts.push([getPartKey(key, parts.length), json.slice(start, end)]);
    start = end;
  }
  return [...parts, [key, `${PART_MARKER}${parts.length}`]];
}

/** Returns no keys when `text` is the value's JSON itself. */
export function listPartKeys(key: string, text: string): string[] {
  const length = text.startsWith(PART_MARKER) ? Number(text.slice(1)) : 0;
  return Array.from({ length }, (_, index) => getPartKey(key, index));
}
