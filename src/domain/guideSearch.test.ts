import type { Guide } from './guide';
import { searchGuides } from './guideSearch';

function createGuide(title: string, ...keywords: string[]): Guide {
  return {
    id: title,
    group: 'firstAid',
    title,
    summary: '',
    icon: 'heart-outline',
    keywords,
    sources: [],
    body: 'Tourniquet',
  };
}

const guides = [
  createGuide('CPR', 'not breathing', 'limp'),
  createGuide('CPR for children', 'baby not breathing', 'child limp'),
  createGuide('Anaphylaxis', 'anaphylactic shock', "can't breathe"),
  createGuide('Shock', 'pale'),
  createGuide('Burns', 'scald', 'electric shock'),
  createGuide('Go-bag', 'évacuation'),
];

const searchTitles = (query: string): string[] =>
  searchGuides(guides, query).map(guide => guide.title);

describe('searchGuides', () => {
  it('returns every guide for a blank query', () => {
    expect(searchTitles('  ')).toHaveLength(6);
  });

  it('matches a keyword', () => {
    expect(searchTitles('scald')).toEqual(['Burns']);
  });

  it('does not search the body', () => {
    expect(searchTitles('tourniquet')).toEqual([]);
  });

  it('ignores case', () => {
    expect(searchTitles('BURNS')).toEqual(['Burns']);
  });

  it('ignores accents in the query', () => {
    expect(searchTitles('bürn')).toEqual(['Burns']);
  });

  it('ignores accents in a keyword', () => {
    expect(searchTitles('evacuation')).toEqual(['Go-bag']);
  });

  it('matches the start of a word', () => {
    expect(searchTitles('sca')).toEqual(['Burns']);
  });

  it('does not match the middle of a word', () => {
    expect(searchTitles('cald')).toEqual([]);
  });

  it('matches the plural of a keyword', () => {
    expect(searchTitles('scalds')).toEqual(['Burns']);
  });

  it('splits words at punctuation', () => {
    expect(searchTitles('(bag?)')).toEqual(['Go-bag']);
  });

  it.each(["can't", 'can’t', 'cant'])('ignores the apostrophe in %s', query => {
    expect(searchTitles(query)).toEqual(['Anaphylaxis']);
  });

  it('ranks a title match above keyword matches', () => {
    expect(searchTitles('shock')).toEqual(['Shock', 'Anaphylaxis', 'Burns']);
  });

  it('ranks two matched words above one in a title', () => {
    expect(searchTitles('electric shock')[0]).toBe('Burns');
  });

  it('ignores filler words in a query of several words', () => {
    expect(searchTitles('what to do for a burn')).toEqual(['Burns']);
  });

  it('does not select a guide by the person affected', () => {
    expect(searchTitles('child burn')).toEqual(['Burns']);
  });

  it('ranks the longest complete keyword first', () => {
    expect(searchTitles('my baby is not breathing')[0]).toBe(
      'CPR for children',
    );
  });

  it('completes a "child" keyword with a synonym of child', () => {
    expect(searchTitles('my daughter is limp')[0]).toBe('CPR for children');
  });

  it('searches for a filler word that is the whole query', () => {
    expect(searchTitles('baby')).toEqual(['CPR for children']);
  });

  it('keeps a guide when another word matches nothing', () => {
    expect(searchTitles('kettle scald')).toEqual(['Burns']);
  });

  it.each(['xylophone', '???', '火傷', '.*'])('finds nothing for %s', query => {
    expect(searchTitles(query)).toEqual([]);
  });
});
