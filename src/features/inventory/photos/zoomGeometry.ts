// These functions are worklets: the gesture callbacks run them on the UI thread.

export const MAX_SCALE = 6;

export interface Size {
  width: number;
  height: number;
}

/** Points are in layout units, relative to the centre of the viewport. */
export interface Point {
  x: number;
  y: number;
}

/** The image's offset and its scale, where 1 fits the viewport. */
export interface Zoom extends Point {
  scale: number;
}

export const FITTED_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Multiplies the scale by `factor`, keeping the pixel under `focus` in place. */
export function scaleAround(zoom: Zoom, factor: number, focus: Point): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / zoom.scale;
  return {
    x: focus.x - (focus.x - zoom.x) * appliedFactor,
    y: focus.y - (focus.y - zoom.y) * appliedFactor,
    scale,
  };
}

/** Limits the offset so that no edge of the image moves inside the viewport. */
export function clampOffset(
  zoom: Zoom,
  viewport: Size,
  aspectRatio: number,
): Zoom {
  'worklet';
  const width =
    Math.min(viewport.width, viewport.height * aspectRatio) * zoom.scale;
  const maxX = Math.max(0, (width - viewport.width) / 2);
  const maxY = Math.max(0, (width / aspectRatio - viewport.height) / 2);
  return {
    x: clamp(zoom.x, -maxX, maxX),
    y: clamp(zoom.y, -maxY, maxY),
    scale: zoom.scale,
  };
}
