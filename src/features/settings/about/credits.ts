import libraries from './libraries.json';
import licenceTexts from './licenceTexts.json';

export interface Work {
  name: string;
  notice: string;
}

export interface Credit {
  title: string;
  summary: string;
  works: readonly Work[];
  /** The licence or terms, one paragraph an element. */
  terms: readonly string[];
}

function createLibraryCredit(licence: 'MIT' | 'Apache-2.0'): Credit {
  const works = libraries.filter(library => library.licence === licence);
  return {
    title: `${licence} licence`,
    summary: `${works.length} libraries`,
    works,
    terms: licenceTexts[licence],
  };
}

export const CONTENT_CREDITS: readonly Credit[] = [
  {
    title: 'Food energy values',
    summary: 'USDA, public domain',
    works: [
      {
        name: 'USDA National Nutrient Database for Standard Reference, Release 28',
        notice: 'US Department of Agriculture, Agricultural Research Service',
      },
    ],
    terms: ['The data is in the public domain.'],
  },
  {
    title: 'Fonts',
    summary: 'Inter and JetBrains Mono, SIL Open Font License',
    works: [
      { name: 'Inter', notice: 'Copyright 2020 The Inter Project Authors' },
      {
        name: 'JetBrains Mono',
        notice: 'Copyright 2020 The JetBrains Mono Project Authors',
      },
    ],
    terms: licenceTexts['OFL-1.1'],
  },
  {
    title: 'Icons',
    summary: 'Ionicons, MIT licence',
    works: [{ name: 'Ionicons', notice: 'Copyright (c) 2015-present Ionic' }],
    terms: licenceTexts.MIT,
  },
];

export const LIBRARY_CREDITS: readonly Credit[] = [
  createLibraryCredit('MIT'),
  createLibraryCredit('Apache-2.0'),
  {
    title: 'Google libraries',
    summary: 'Android only, not open source',
    works: [
      { name: 'ML Kit barcode scanning', notice: 'By Google' },
      { name: 'Google Play services location', notice: 'By Google' },
    ],
    terms: ['These are used under Google’s own terms of service.'],
  },
];
