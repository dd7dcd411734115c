/**
 * The geometry of a zoomed image. A transform is `{scale, x, y}`: the image is scaled about its centre, and its centre
 * is then `x` and `y` points from the viewport's. `layout` is `{viewport, image}`, each `{width, height}`.
 */

export const IDENTITY_TRANSFORM = {scale: 1, x: 0, y: 0};
export const MAX_SCALE = 5;
export const DOUBLE_TAP_SCALE = 2.5;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** Limits the offset so that an image larger than the viewport covers it, and a smaller one stays centred. */
function clampOffset({scale, x, y}, {viewport, image}) {
  const fitRatio = Math.min(viewport.width / image.width, viewport.height / image.height);
  const clampAxis = (offset, dimension) => {
    const overflow = (image[dimension] * fitRatio * scale - viewport[dimension]) / 2;
    return overflow > 0 ? clamp(offset, -overflow, overflow) : 0;
  };
  return {scale, x: clampAxis(x, 'width'), y: clampAxis(y, 'height')};
}

export function panBy(transform, {changeX, changeY}, layout) {
  return clampOffset({...transform, x: transform.x + changeX, y: transform.y + changeY}, layout);
}

/** Multiplies the scale by `factor`, keeping what is under `point` (in viewport coordinates) where it is. */
export function zoomAt(transform, factor, point, layout) {
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const getOffset = (offset, coordinate, length) => {
    const focus = coordinate - length / 2;
    return focus - ((focus - offset) * scale) / transform.scale;
  };
  const {width, height} = layout.viewport;
  return clampOffset(
    {scale, x: getOffset(transform.x, point.x, width), y: getOffset(transform.y, point.y, height)},
    layout,
  );
}

export function toggleZoom(transform, point, layout) {
  return transform.scale > 1 ? IDENTITY_TRANSFORM : zoomAt(transform, DOUBLE_TAP_SCALE, point, layout);
}
