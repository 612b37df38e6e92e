export type Size = {width: number; height: number};
export type Point = {x: number; y: number};
/** x and y are the offset of the photo's centre from the viewport's centre. */
export type Zoom = Point & {scale: number};

export const NO_ZOOM: Zoom = {scale: 1, x: 0, y: 0};
export const MAX_SCALE = 4;

/** Changes the scale, keeping the same pixel under focalPoint. */
export function zoomAtPoint(
  zoom: Zoom,
  requestedScale: number,
  focalPoint: Point,
  viewport: Size,
): Zoom {
  'worklet';
  const scale = Math.min(Math.max(requestedScale, 1), MAX_SCALE);
  const ratio = scale / zoom.scale;
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return {
    scale,
    x: focalX + (zoom.x - focalX) * ratio,
    y: focalY + (zoom.y - focalY) * ratio,
  };
}

function clampOffset(offset: number, overflow: number): number {
  'worklet';
  return overflow > 0
    ? Math.min(Math.max(offset, -overflow / 2), overflow / 2)
    : 0;
}

/** Keeps the photo's edges outside the viewport, and centres a side that fits. */
export function clampZoom(zoom: Zoom, photo: Size, viewport: Size): Zoom {
  'worklet';
  const pointsPerPixel =
    zoom.scale *
    Math.min(viewport.width / photo.width, viewport.height / photo.height);
  return {
    scale: zoom.scale,
    x: clampOffset(zoom.x, photo.width * pointsPerPixel - viewport.width),
    y: clampOffset(zoom.y, photo.height * pointsPerPixel - viewport.height),
  };
}
