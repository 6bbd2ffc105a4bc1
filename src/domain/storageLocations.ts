import { memoize } from './memoize';
import type { Item } from './model';
import { compareText, normalizeText } from './searchText';

const MAX_SUGGESTION_COUNT = 12;

/** Locations that differ only in case or accents are the same location. */
export const getLocationKey = memoize(normalizeText);

/** Returns each location in use once, in alphabetical order. */
export function listStorageLocations(items: readonly Item[]): string[] {
  const locationsByKey = new Map<string, string>();
  for (const location of new Set(items.map(item => item.storageLocation))) {
    if (location) {
      locationsByKey.set(getLocationKey(location), location);
    }
  }
  return [...locationsByKey]
    .sort(([firstKey], [secondKey]) => compareText(firstKey, secondKey))
    .map(([, location]) => location);
}

/** Returns the `locations` that complete `text`, or all the others when `text` already names one. */
export function suggestStorageLocations(
  locations: readonly string[],
  text: string,
): string[] {
  const typedKey = locations.includes(text) ? '' : normalizeText(text.trim());
  return locations
    .filter(
      location =>
        location !== text && getLocationKey(location).includes(typedKey),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
