import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement, Ref } from 'react';
import { Platform, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { NativePager } from './NativePager';

const mockCommands = { setPage: jest.fn(), setPageWithoutAnimation: jest.fn() };

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));
jest.mock('react-native-pager-view', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return function MockPagerView({ ref, ...props }: { ref: Ref<unknown> }) {
    useImperativeHandle(ref, () => mockCommands);
    return createElement('PagerView', props);
  };
});

const onPageSelected = jest.fn();

function createPager(pageIndex: number): ReactElement {
  return (
    <NativePager pageIndex={pageIndex} onPageSelected={onPageSelected}>
      <View key="first" />
      <View key="second" />
    </NativePager>
  );
}

function swipeToPage(position: number): void {
  fireEvent(screen.root, 'pageSelected', { nativeEvent: { position } });
}

describe.each(['ios', 'android'] as const)('on %s', os => {
  beforeEach(() => {
    jest.resetAllMocks();
    jest.replaceProperty(Platform, 'OS', os);
    render(createPager(0));
  });

  it('reports the index of a swiped page', () => {
    swipeToPage(1);

    expect(onPageSelected.mock.calls).toEqual([[1]]);
  });

  it('scrolls to a new pageIndex', () => {
    screen.rerender(createPager(1));

    expect(mockCommands.setPage.mock.calls).toEqual([[1]]);
  });

  it('does not scroll to the page that a swipe selected', () => {
    swipeToPage(1);
    screen.rerender(createPager(1));

    expect(mockCommands.setPage).not.toHaveBeenCalled();
  });

  it('changes page without animation under Reduce Motion', () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    screen.rerender(createPager(1));

    expect(mockCommands.setPageWithoutAnimation.mock.calls).toEqual([[1]]);
  });
});
