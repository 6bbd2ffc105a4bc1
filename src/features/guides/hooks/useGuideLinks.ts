import { createContext, useMemo, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

import { parseGuideLink } from '@/domain/guide';

import { useOpenGuide } from './useOpenGuide';

interface GuideLinks {
  scrollRef: RefObject<ScrollView | null>;
  /** The scroll view's only child, against which headings are measured. */
  contentRef: RefObject<View | null>;
  registerHeading(slug: string, heading: View | null): void;
  /** Ignores an `href` that points outside the guides. */
  openLink(href: string): void;
}

export const GuideLinksContext = createContext<GuideLinks | null>(null);

/** Opens the links of one article: another guide, or a heading further down. */
export function useGuideLinks(): GuideLinks {
  const openGuide = useOpenGuide();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  return useMemo(() => {
    const headings = new Map<string, View | null>();

    const scrollToHeading = (slug: string): void => {
      if (contentRef.current) {
        headings.get(slug)?.measureLayout(contentRef.current, (_x, y) => {
          scrollRef.current?.scrollTo({ y, animated: false });
        });
      }
    };

    return {
      scrollRef,
      contentRef,
      registerHeading: (slug, heading) => {
        headings.set(slug, heading);
      },
      openLink: href => {
        const link = parseGuideLink(href);
        if (link?.type === 'guide') {
          openGuide(link.guideId);
        } else if (link?.type === 'heading') {
          scrollToHeading(link.slug);
        }
      },
    };
  }, [openGuide]);
}
