const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Characters that Unicode decomposition does not reduce to ASCII. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '’': "'",
};
const REPLACEMENT_PATTERN = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

/** Returns `text` in lower case without accents, for searching and sorting. */
export function normalizeText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(
      REPLACEMENT_PATTERN,
      character => REPLACEMENTS[character] ?? character,
    );
}

/** Returns the normalized, whitespace-separated words of `query`. */
export function splitQuery(query: string): string[] {
  return normalizeText(query).split(/\s+/).filter(Boolean);
}

/** Orders by code unit, which is much faster than a collator on Hermes. */
export function compareText(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
