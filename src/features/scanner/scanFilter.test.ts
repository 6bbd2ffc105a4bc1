import { createScanFilter, type ScanFilter } from './scanFilter';

let filter: ScanFilter;

beforeEach(() => {
  jest.useFakeTimers();
  filter = createScanFilter();
  filter.markHandled('01234565');
});

it('treats the next frame of a handled code as a repeat', () => {
  expect(filter.trackRepeat('01234565')).toBe(true);
});

it('does not treat another code as a repeat', () => {
  expect(filter.trackRepeat('50487066')).toBe(false);
});

it('treats a code as a repeat for as long as it stays in view', () => {
  jest.advanceTimersByTime(1000);
  filter.trackRepeat('01234565');
  jest.advanceTimersByTime(1000);

  expect(filter.trackRepeat('01234565')).toBe(true);
});

it('accepts a code again after 1.5 seconds out of view', () => {
  jest.advanceTimersByTime(1500);

  expect(filter.trackRepeat('01234565')).toBe(false);
});
