import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';

export const GUIDE_GROUPS = ['firstAid', 'survival'] as const;
export type GuideGroup = (typeof GUIDE_GROUPS)[number];

export const GUIDE_GROUP_LABELS: Record<GuideGroup, string> = {
  firstAid: 'First Aid',
  survival: 'Survival',
};

export interface Guide {
  id: string;
  group: GuideGroup;
  title: string;
  /** One short line under the title in a list. */
  summary: string;
  icon: IoniconsIconName;
  /** Words and phrases that people type, in UK and US spelling. */
  keywords: readonly string[];
  /** Issuing bodies whose published guidance `body` follows. */
  sources: readonly string[];
  hasMetronome?: boolean;
  /**
   * Markdown. A link targets `guide:<id>` or `#<heading-slug>`, and an image
   * source is the name of a bundled diagram.
   */
  body: string;
}

export type GuideLink =
  { type: 'guide'; guideId: string } | { type: 'heading'; slug: string };

const GUIDE_SCHEME = 'guide:';
const LINK_PATTERN = /(?:^|[^!])\[[^\]]+\]\(([^)]+)\)/g;

/** Returns null for an `href` that points outside the guides. */
export function parseGuideLink(href: string): GuideLink | null {
  if (href.startsWith(GUIDE_SCHEME)) {
    return { type: 'guide', guideId: href.slice(GUIDE_SCHEME.length) };
  }
  return href.startsWith('#') ? { type: 'heading', slug: href.slice(1) } : null;
}

/** Returns the target of every link in `body`, excluding images. */
export function getLinkHrefs(body: string): string[] {
  return Array.from(body.matchAll(LINK_PATTERN), match => match[1] ?? '');
}

export function getHeadingSlug(heading: string): string {
  return (heading.toLowerCase().match(/[a-z0-9]+/g) ?? []).join('-');
}

export function getGuide(guides: readonly Guide[], guideId: string): Guide {
  const guide = guides.find(({ id }) => id === guideId);
  if (guide === undefined) {
    throw new Error(`Unknown guideId "${guideId}"`);
  }
  return guide;
}

/** Returns the guides that `guide` links to, once each, in reading order. */
export function getRelatedGuides(
  guides: readonly Guide[],
  guide: Guide,
): Guide[] {
  return [...new Set(getLinkHrefs(guide.body))].flatMap(href => {
    const link = parseGuideLink(href);
    return link?.type === 'guide' ? getGuide(guides, link.guideId) : [];
  });
}
