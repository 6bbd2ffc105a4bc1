import { clampOffset, FITTED_ZOOM, scaleAround } from './zoomGeometry';

const CENTRE = { x: 0, y: 0 };
const VIEWPORT = { width: 300, height: 600 };

describe('scaleAround', () => {
  it('keeps the pixel under the focus in place', () => {
    expect(scaleAround(FITTED_ZOOM, 3, { x: 50, y: -20 })).toEqual({
      x: -100,
      y: 40,
      scale: 3,
    });
  });

  it('does not move the image at the maximum scale', () => {
    const zoom = { x: 10, y: 10, scale: 6 };

    expect(scaleAround(zoom, 2, CENTRE)).toEqual(zoom);
  });

  it('does not shrink the image below the viewport', () => {
    expect(scaleAround(FITTED_ZOOM, 0.5, CENTRE).scale).toBe(1);
  });
});

describe('clampOffset', () => {
  it('stops a portrait image at its edges', () => {
    expect(clampOffset({ x: 999, y: -999, scale: 2 }, VIEWPORT, 0.75)).toEqual({
      x: 150,
      y: -100,
      scale: 2,
    });
  });

  it('centres an axis on which the image is smaller than the viewport', () => {
    expect(clampOffset({ x: 20, y: 999, scale: 2 }, VIEWPORT, 2)).toEqual({
      x: 20,
      y: 0,
      scale: 2,
    });
  });
});
