import type { Item } from '../model';
import { normalizeText, splitQuery } from '../searchText';
import type { Staple } from '../staple';

const MIN_QUERY_LENGTH = 2;
const MAX_EARLIER_ITEM_COUNT = 3;
const MAX_STAPLE_COUNT = 8;

export type NameSuggestion =
  { name: string; item: Item } | { name: string; staple: Staple };

interface IndexEntry {
  suggestion: NameSuggestion;
  /** Every word is preceded by a space, so `includes` can match word prefixes. */
  nameWords: string;
  allWords: string;
}

export interface NameIndex {
  earlierItems: IndexEntry[];
  staples: IndexEntry[];
}

function toWords(text: string): string {
  return ` ${normalizeText(text).replace(/[-,()/]/g, ' ')}`;
}

/** Of several `items` with one name, the most recently updated is suggested. */
export function buildNameIndex(
  items: readonly Item[],
  staples: readonly Staple[],
): NameIndex {
  const newestByWords = new Map<string, Item>();
  for (const item of items) {
    const words = toWords(item.name);
    if (item.updatedAt >= (newestByWords.get(words)?.updatedAt ?? '')) {
      newestByWords.set(words, item);
    }
  }
  return {
    earlierItems: Array.from(newestByWords, ([words, item]) => ({
      suggestion: { name: item.name, item },
      nameWords: words,
      allWords: words,
    })),
    staples: staples.map(staple => ({
      suggestion: { name: staple.name, staple },
      nameWords: toWords(staple.name),
      allWords: toWords([staple.name, ...staple.synonyms].join(' ')),
    })),
  };
}

/** Returns the matches by name before the matches by synonym. */
function findMatches(
  entries: IndexEntry[],
  prefixes: string[],
  maxCount: number,
): NameSuggestion[] {
  const matches = prefixes.reduce(
    (remaining, prefix) =>
      remaining.filter(entry => entry.allWords.includes(prefix)),
    entries,
  );
  const nameMatches = matches.filter(entry =>
    prefixes.every(prefix => entry.nameWords.includes(prefix)),
  );
  return [
    ...new Set([
      ...nameMatches.slice(0, maxCount),
      ...matches.slice(0, maxCount),
    ]),
  ]
    .slice(0, maxCount)
    .map(entry => entry.suggestion);
}

/** Suggests the user's earlier items first, then staples. */
export function suggestNames(
  index: NameIndex,
  query: string,
): NameSuggestion[] {
  const prefixes = splitQuery(toWords(query)).map(word => ` ${word}`);
  if (query.trim().length < MIN_QUERY_LENGTH || prefixes.length === 0) {
    return [];
  }
  return [
    ...findMatches(index.earlierItems, prefixes, MAX_EARLIER_ITEM_COUNT),
    ...findMatches(index.staples, prefixes, MAX_STAPLE_COUNT),
  ];
}
