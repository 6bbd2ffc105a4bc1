import {
  getGuide,
  getHeadingSlug,
  getLinkHrefs,
  parseGuideLink,
} from './guide';

describe('parseGuideLink', () => {
  it('reads a link to a guide', () => {
    expect(parseGuideLink('guide:burns')).toEqual({
      type: 'guide',
      guideId: 'burns',
    });
  });

  it('reads a link to a heading', () => {
    expect(parseGuideLink('#tourniquet')).toEqual({
      type: 'heading',
      slug: 'tourniquet',
    });
  });

  it('rejects a web address', () => {
    expect(parseGuideLink('https://example.invalid')).toBeNull();
  });
});

it('lists link targets without image sources', () => {
  expect(getLinkHrefs('[a](guide:aed) ![b](aed-pads) [c](#d)')).toEqual([
    'guide:aed',
    '#d',
  ]);
});

it('joins the words of a heading into a slug', () => {
  expect(getHeadingSlug('Child, 1 year to puberty')).toBe(
    'child-1-year-to-puberty',
  );
});

it('names an unknown guideId in its error', () => {
  expect(() => getGuide([], 'burns')).toThrow('Unknown guideId "burns"');
});
