import {
  getGuide,
  getHeadingSlug,
  getLinkHrefs,
  getRelatedGuides,
  parseGuideLink,
  type Guide,
} from '@/domain/guide';

import { guides } from '.';

const firstAidGuides = guides.filter(guide => guide.group === 'firstAid');

const captureAll = (text: string, pattern: RegExp): string[] =>
  Array.from(text.matchAll(pattern), match => match[1] ?? '');

function isLinkResolved(guide: Guide, href: string): boolean {
  const link = parseGuideLink(href);
  if (link === null) {
    return false;
  }
  return link.type === 'guide'
    ? guides.some(({ id }) => id === link.guideId)
    : captureAll(guide.body, /^#+ (.+)$/gm)
        .map(getHeadingSlug)
        .includes(link.slug);
}

describe('the catalogue', () => {
  it('has 40 unique ids', () => {
    expect(new Set(guides.map(guide => guide.id)).size).toBe(40);
  });

  it('has 24 first-aid guides and 16 survival guides', () => {
    expect([firstAidGuides.length, guides.length]).toEqual([24, 24 + 16]);
  });

  it('offers the metronome in the guides that teach compressions', () => {
    const ids = guides.filter(guide => guide.hasMetronome).map(({ id }) => id);

    expect(ids).toEqual(['cpr-adult', 'cpr-child', 'drowning']);
  });

  it('lists a guide that is linked twice as related once', () => {
    const cprChild = getGuide(guides, 'cpr-child');

    const ids = getRelatedGuides(guides, cprChild).map(({ id }) => id);

    expect(ids).toEqual(['aed', 'cpr-adult']);
  });
});

describe.each(guides)('$id', guide => {
  it('resolves every link', () => {
    const unresolvedHrefs = getLinkHrefs(guide.body).filter(
      href => !isLinkResolved(guide, href),
    );

    expect(unresolvedHrefs).toEqual([]);
  });

  it('links to a related guide', () => {
    expect(getRelatedGuides(guides, guide)).not.toEqual([]);
  });

  it('holds no web address', () => {
    expect(guide.body).not.toMatch(/:\/\/|www\./);
  });

  it('assumes no emergency number', () => {
    expect(guide.body).not.toMatch(/\b(911|999|112|111)\b/);
  });

  it('words each prohibition so that it is safe to read without its heading', () => {
    const items = captureAll(guide.body, /^#+ Do not\n\n((?:- .+\n)+)/gm)
      .join('')
      .trim()
      .split('\n');

    expect(items.filter(item => !item.startsWith('- Do not '))).toEqual([]);
  });

  it('gives a US unit in every line that has a metric one', () => {
    const metricOnlyLines = guide.body
      .split('\n')
      .filter(line => /\d ?(cm|m|kg|mL|L|litre|°C)\b/.test(line))
      .filter(line => !/\d ?(in|ft|lb|fl oz|gal|US \w+|°F)\b/.test(line));

    expect(metricOnlyLines).toEqual([]);
  });
});

describe.each(firstAidGuides)('first-aid guide $id', guide => {
  it('opens with when to call for help', () => {
    expect(guide.body).toMatch(/^\n> \*\*Call /);
  });

  it('keeps the fixed section order', () => {
    expect(captureAll(guide.body, /^## (.+)$/gm).join('|')).toMatch(
      /^Do this now\|Do not(\|If help is far away)?$/,
    );
  });

  it('names an issuing body', () => {
    expect(guide.sources).not.toEqual([]);
  });
});

describe('figures and warnings that must survive an edit', () => {
  it.each([
    ['cpr-adult', '5 to 6 cm (2 to 2.4 in) deep, 100 to 120 times a minute'],
    ['cpr-adult', '2 breaths after every 30 pushes'],
    ['cpr-child', "Do not push on a baby's chest with two fingers"],
    ['choking', 'Do not give abdominal thrusts to a baby'],
    ['bleeding', '5 to 7.5 cm (2 to 3 in) above the wound'],
    ['bleeding', 'Do not loosen or remove a tourniquet'],
    ['burns', 'cool running water for 20 minutes'],
    ['burns', 'power off before you touch them'],
    ['anaphylaxis', 'No better after 5 minutes'],
    ['stroke', 'Do not give aspirin'],
    ['heart-attack', '162 to 325 mg of aspirin'],
    ['frostbite', '37 to 39°C (99 to 102°F)'],
    ['dehydration', '6 level teaspoons of sugar and half a level teaspoon of'],
    ['poisoning', 'Do not make them vomit'],
    ['power-outage-food', 'If a life depends on it, keep using it'],
    ['signalling', 'does not contact emergency services'],
    ['water-purification', '| 5 to 6% | 2 drops | 8 drops |'],
    ['water-purification', '| 8.25% | 2 drops | 6 drops |'],
    ['fuel-generators', 'at least 6 m (20 ft)'],
  ])('%s says "%s"', (guideId, expectedText) => {
    expect(getGuide(guides, guideId).body).toContain(expectedText);
  });
});
