/** Provided by test/environment.js. */
declare function setTimeZone(timeZone: string): void;

/** West of UTC, at a half-hour offset, and far east with southern daylight saving. */
export const TIME_ZONES = [
  'America/Los_Angeles',
  'Asia/Kolkata',
  'Pacific/Auckland',
];

/** Runs each test of the calling block in `timeZone`. Call it before installFakeClock. */
export function installTimeZone(timeZone: string): void {
  beforeEach(() => setTimeZone(timeZone));
  afterEach(() => setTimeZone('UTC'));
}
