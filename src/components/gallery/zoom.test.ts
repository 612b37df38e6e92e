import {clampZoom, MAX_SCALE, NO_ZOOM, zoomAtPoint} from './zoom';

const viewport = {width: 400, height: 800};
const landscapePhoto = {width: 1600, height: 800};

describe('zoomAtPoint', () => {
  it('keeps the pixel under the focal point in place', () => {
    expect(zoomAtPoint(NO_ZOOM, 2, {x: 300, y: 350}, viewport)).toEqual({
      scale: 2,
      x: -100,
      y: 50,
    });
  });

  it('gives the same result in two steps as in one', () => {
    const point = {x: 40, y: 500};
    const firstStep = zoomAtPoint(NO_ZOOM, 2, point, viewport);
    expect(zoomAtPoint(firstStep, 3, point, viewport)).toEqual(
      zoomAtPoint(NO_ZOOM, 3, point, viewport),
    );
  });

  it.each([
    [0.2, 1],
    [50, MAX_SCALE],
  ])('limits a scale of %d to %d', (requestedScale, expectedScale) => {
    expect(
      zoomAtPoint(NO_ZOOM, requestedScale, {x: 0, y: 0}, viewport).scale,
    ).toBe(expectedScale);
  });
});

describe('clampZoom', () => {
  it("stops a pan at the photo's edge", () => {
    expect(
      clampZoom({scale: 2, x: -900, y: 0}, landscapePhoto, viewport).x,
    ).toBe(-200);
  });

  it('centres a side that fits in the viewport', () => {
    expect(
      clampZoom({scale: 2, x: 0, y: 150}, landscapePhoto, viewport).y,
    ).toBe(0);
  });
});
