import type { ReactElement } from 'react';

/** A row of full-size pages that the user swipes through. It fills its parent. */
export interface PagerProps {
  pageIndex: number;
  /** Called when a swipe or a change of `pageIndex` selects a page. */
  onPageSelected: (pageIndex: number) => void;
  /** One keyed element for each page. */
  children: ReactElement[];
}
