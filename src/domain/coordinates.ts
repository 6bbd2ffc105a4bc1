import { Dms, LatLon } from 'geodesy/mgrs.js';

import {
  COORDINATE_FORMATS,
  type CoordinateFormat,
  type LocationFix,
} from './model';
import { roundToDecimals } from './rounding';

type Coordinates = Pick<LocationFix, 'latitude' | 'longitude'>;

export const COORDINATE_FORMAT_LABELS: Record<CoordinateFormat, string> = {
  decimal: 'Decimal',
  dms: 'DMS',
  utm: 'UTM',
  mgrs: 'MGRS',
};

/** Five decimals, about 1 m. Always a decimal point, and never "-0.00000". */
export function formatDegrees(degrees: number): string {
  return roundToDecimals(degrees, 5).toFixed(5);
}

function formatDecimal({ latitude, longitude }: Coordinates): string {
  return `${formatDegrees(latitude)}, ${formatDegrees(longitude)}`;
}

function formatDms({ latitude, longitude }: Coordinates): string {
  // geodesy's narrow spaces would take a full cell each in a monospaced font.
  return [Dms.toLat(latitude, 'dms'), Dms.toLon(longitude, 'dms')]
    .map(angle => angle.replaceAll(Dms.separator, ''))
    .join(', ');
}

/** Returns null outside the grid, which covers 80°S to 84°N. */
function formatGrid(
  { latitude, longitude }: Coordinates,
  format: 'utm' | 'mgrs',
): string | null {
  // geodesy would put 180°E in zone 61, which does not exist.
  const point = new LatLon(latitude, longitude === 180 ? -180 : longitude);
  try {
    const utm = point.toUtm();
    return format === 'utm' ? utm.toString() : utm.toMgrs().toString();
  } catch (error) {
    if (error instanceof RangeError) {
      return null;
    }
    throw error;
  }
}

/** Returns the text and the format in which it is, after the decimal fallback. */
export function describeCoordinates(
  fix: Coordinates,
  format: CoordinateFormat,
): { text: string; format: CoordinateFormat } {
  if (format === 'dms') {
    return { text: formatDms(fix), format };
  }
  const gridText = format === 'decimal' ? null : formatGrid(fix, format);
  return gridText === null
    ? { text: formatDecimal(fix), format: 'decimal' }
    : { text: gridText, format };
}

/** UTM rounds to the metre. MGRS truncates, because it names a 1 m square. */
export function formatCoordinates(
  fix: Coordinates,
  format: CoordinateFormat,
): string {
  return describeCoordinates(fix, format).text;
}

export function getNextCoordinateFormat(
  format: CoordinateFormat,
): CoordinateFormat {
  const nextIndex = COORDINATE_FORMATS.indexOf(format) + 1;
  return COORDINATE_FORMATS[nextIndex] ?? COORDINATE_FORMATS[0];
}
