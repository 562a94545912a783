// Letters that Unicode normalization does not split into a base and an accent.
const BASE_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđıßæœ]/g, letter => BASE_LETTERS[letter] ?? letter);
}

/** Keeps the items that contain every word of `query`, ignoring case and accents. */
export function filterBySearch<Item>(
  items: readonly Item[],
  query: string,
  getTexts: (item: Item) => (string | null | undefined)[],
): Item[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return [...items];
  }
  return items.filter(item => {
    const text = normalizeText(getTexts(item).join(' '));
    return words.every(word => text.includes(word));
  });
}
