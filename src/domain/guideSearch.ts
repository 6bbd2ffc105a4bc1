import type { Guide } from './guide';
import { memoize } from './memoize';
import { splitQuery } from './searchText';

const GRAMMAR_WORDS = `a about after am an and are at be been being by can cannot
  cant could did do does doesnt dont feel feels for from get getting got had has have having
  he help her hes him his how i if im in is isnt it its ive just me my need no not
  of old on or our out please she shes should so some that the their them there they
  still think this to too treat up very was we were what when where who why will with
  wont year you your`;

const CHILD_WORDS = `baby boy child children daughter girl infant kid newborn
  son toddler`;

const PERSON_WORDS = `${CHILD_WORDS} adult brother dad father friend husband man
  mom mother mum person sister somebody someone wife woman`;

/**
 * Words that select no guide in a query of several words: "child burn" is
 * about burns, not about CPR for children. They still complete a phrase, which
 * is what separates "baby not breathing" from "not breathing".
 */
const FILLER_WORDS = new Set(splitQuery(`${GRAMMAR_WORDS} ${PERSON_WORDS}`));

/** Each stands for "child" in a keyword, so one keyword covers them all. */
const CHILD_SYNONYMS = new Set(splitQuery(CHILD_WORDS));

const PUNCTUATION_PATTERN = /[-_.,;:!?"“”()/&+]/g;
const APOSTROPHE_PATTERN = /['‘’]/g;

interface GuideIndex {
  titleWords: string[];
  /** The title and each keyword, as words. */
  phrases: string[][];
  /** The distinct words of `phrases`. */
  words: string[];
}

interface Query {
  /** Prefixes to match. */
  terms: string[];
  fillerWords: Set<string>;
}

interface Match {
  guide: Guide;
  termCount: number;
  titleTermCount: number;
  phraseLength: number;
}

function splitWords(text: string): string[] {
  return splitQuery(
    text.replace(APOSTROPHE_PATTERN, '').replace(PUNCTUATION_PATTERN, ' '),
  );
}

/** Makes a plural a prefix of its singular: "seizures" finds "seizure". */
function removePluralSuffix(word: string): string {
  return word.length > 3 && word.endsWith('s') ? word.slice(0, -1) : word;
}

function parseQuery(text: string): Query {
  const words = [...new Set(splitWords(text))];
  const contentWords = words.filter(word => !FILLER_WORDS.has(word));
  const terms = contentWords.length > 0 ? contentWords : words;
  const fillerWords = new Set(words.filter(word => FILLER_WORDS.has(word)));
  if (words.some(word => CHILD_SYNONYMS.has(word))) {
    fillerWords.add('child');
  }
  return { terms: terms.map(removePluralSuffix), fillerWords };
}

const getGuideIndex = memoize((guide: Guide): GuideIndex => {
  const titleWords = splitWords(guide.title);
  const phrases = [titleWords, ...guide.keywords.map(splitWords)];
  return { titleWords, phrases, words: [...new Set(phrases.flat())] };
});

function countMatchingTerms(terms: string[], words: string[]): number {
  return terms.filter(term => words.some(word => word.startsWith(term))).length;
}

/** Returns the word count of the longest phrase that `query` holds in full. */
function getLongestPhraseLength(phrases: string[][], query: Query): number {
  const isInQuery = (word: string): boolean =>
    query.fillerWords.has(word) ||
    query.terms.some(term => word.startsWith(term));
  const lengths = phrases
    .filter(phrase => phrase.every(isInQuery))
    .map(phrase => phrase.length);
  return Math.max(0, ...lengths);
}

function matchGuide(guide: Guide, query: Query): Match | null {
  const { titleWords, phrases, words } = getGuideIndex(guide);
  const termCount = countMatchingTerms(query.terms, words);
  if (termCount === 0) {
    return null;
  }
  return {
    guide,
    termCount,
    titleTermCount: countMatchingTerms(query.terms, titleWords),
    phraseLength: getLongestPhraseLength(phrases, query),
  };
}

function compareMatches(first: Match, second: Match): number {
  return (
    second.termCount - first.termCount ||
    second.titleTermCount - first.titleTermCount ||
    second.phraseLength - first.phraseLength
  );
}

/**
 * Returns the guides whose title or keywords match any word of `query` by
 * prefix, so one unknown word never hides a guide. Ranks by matched words, then
 * by matches in the title, then by the longest complete keyword, then by the
 * order of `guides`. A blank `query` returns every guide.
 */
export function searchGuides(guides: readonly Guide[], query: string): Guide[] {
  if (query.trim() === '') {
    return [...guides];
  }
  const parsedQuery = parseQuery(query);
  return guides
    .flatMap(guide => matchGuide(guide, parsedQuery) ?? [])
    .sort(compareMatches)
    .map(match => match.guide);
}
