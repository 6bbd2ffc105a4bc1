import { formatDegrees } from './coordinates';

function formatLinkPosition(latitude: number, longitude: number): string {
  return `${formatDegrees(latitude)},${formatDegrees(longitude)}`;
}

/** The `q` parameter makes the map app drop a pin as well as centre the map. */
export function buildGeoLink(latitude: number, longitude: number): string {
  const position = formatLinkPosition(latitude, longitude);
  return `geo:${position}?q=${position}`;
}

/**
 * Returns links in the order to try them, offline map apps first. iOS has no
 * app chooser, and Apple Maps does not handle `geo:`.
 */
export function buildIosMapLinks(
  latitude: number,
  longitude: number,
): string[] {
  const position = formatLinkPosition(latitude, longitude);
  return [
    `om://map?v=1&ll=${position}`,
    `osmandmaps://?lat=${formatDegrees(latitude)}&lon=${formatDegrees(longitude)}`,
    buildGeoLink(latitude, longitude),
    `comgooglemaps://?q=${position}`,
    `maps://?ll=${position}`,
  ];
}
