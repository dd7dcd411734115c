/** @typedef {{x: number, y: number, width: number, height: number}} Box */
/** @typedef {number[]} Matrix The six operands of PDF's `cm` operator. */

const ROTATION_MATRICES = {
  0: [1, 0, 0, 1, 0, 0],
  90: [0, -1, 1, 0, 0, 0],
  180: [-1, 0, 0, -1, 0, 0],
  270: [0, 1, -1, 0, 0, 0],
};

/** Returns the matrix that turns clockwise by `angle` degrees. Like PDF readers, it ignores an invalid angle. */
export function getRotationMatrix(angle) {
  return ROTATION_MATRICES[((angle % 360) + 360) % 360] ?? ROTATION_MATRICES[0];
}

/** Returns the box that encloses `coordinates`, which alternate between x and y. */
export function getBoundingBox(coordinates) {
  const [xValues, yValues] = [0, 1].map(axis => coordinates.filter((_, index) => index % 2 === axis));
  const [x, y] = [Math.min(...xValues), Math.min(...yValues)];
  return {x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y};
}

export function getCorners({x, y, width, height}) {
  return [x, y, x + width, y + height];
}

export function hasArea({width, height}) {
  return width > 0 && height > 0;
}

export function intersectBoxes(first, second) {
  const [x, y] = [Math.max(first.x, second.x), Math.max(first.y, second.y)];
  return {
    x,
    y,
    width: Math.min(first.x + first.width, second.x + second.width) - x,
    height: Math.min(first.y + first.height, second.y + second.height) - y,
  };
}

/** `coordinates` alternate between x and y. */
export function transformCoordinates(coordinates, [a, b, c, d, e, f]) {
  return coordinates.map((value, index) =>
    index % 2 === 0 ? a * value + c * coordinates[index + 1] + e : b * coordinates[index - 1] + d * value + f,
  );
}

export function transformBox(box, matrix) {
  const [left, bottom, right, top] = getCorners(box);
  return getBoundingBox(transformCoordinates([left, bottom, right, bottom, right, top, left, top], matrix));
}

/** Returns the matrix that applies `matrix`, then scales and moves the result so that `source` fills `target`. */
export function getMappingMatrix(source, target, matrix = ROTATION_MATRICES[0]) {
  const box = transformBox(source, matrix);
  const [scaleX, scaleY] = [target.width / box.width, target.height / box.height];
  const [a, b, c, d, e, f] = matrix;
  return [
    a * scaleX,
    b * scaleY,
    c * scaleX,
    d * scaleY,
    target.x + (e - box.x) * scaleX,
    target.y + (f - box.y) * scaleY,
  ];
}
