import {IDENTITY_TRANSFORM, MAX_SCALE, panBy, toggleZoom, zoomAt} from './zoomTransform';

// The image is shown at 400 by 200, with empty space above and below it.
const LAYOUT = {viewport: {width: 400, height: 600}, image: {width: 2000, height: 1000}};
const CENTRE = {x: 200, y: 300};

test('zooming keeps the point under the fingers in place', () => {
  expect(zoomAt(IDENTITY_TRANSFORM, 2, {x: 300, y: 300}, LAYOUT)).toEqual({scale: 2, x: -100, y: 0});
});

test('zooming stops at the maximum scale', () => {
  expect(zoomAt(IDENTITY_TRANSFORM, 50, CENTRE, LAYOUT).scale).toBe(MAX_SCALE);
});

test('zooming out stops at the fitted, centred image', () => {
  expect(zoomAt({scale: 2, x: 150, y: 0}, 0.1, CENTRE, LAYOUT)).toEqual(IDENTITY_TRANSFORM);
});

test('panning stops at the edges of the image', () => {
  expect(panBy({scale: 4, x: 0, y: 0}, {changeX: 5000, changeY: -5000}, LAYOUT)).toEqual({scale: 4, x: 600, y: -100});
});

test('a second double tap restores the fitted image', () => {
  expect(toggleZoom(toggleZoom(IDENTITY_TRANSFORM, CENTRE, LAYOUT), CENTRE, LAYOUT)).toEqual(IDENTITY_TRANSFORM);
});
