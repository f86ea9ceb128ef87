import { clampOffset, clampScale, getFillScale, getFittedSize } from './zoomGeometry';

const LANDSCAPE_VIEWPORT = { width: 800, height: 300 };

test('fits the whole picture inside the viewport', () => {
  expect(getFittedSize(LANDSCAPE_VIEWPORT, 4 / 3)).toEqual({ width: 400, height: 300 });
});

test('a double tap covers a letterboxed viewport', () => {
  expect(getFillScale(LANDSCAPE_VIEWPORT, { width: 240, height: 300 })).toBeCloseTo(800 / 240);
});

test('a double tap magnifies a picture that already covers the viewport', () => {
  expect(getFillScale(LANDSCAPE_VIEWPORT, LANDSCAPE_VIEWPORT)).toBe(2);
});

test.each([
  [0.5, 2, 1],
  [9, 2, 4],
  [9, 5, 5],
])('clampScale(%p, %p) returns %p', (scale, fillScale, expected) => {
  expect(clampScale(scale, fillScale)).toBe(expected);
});

test('panning stops at the edge of the picture', () => {
  expect(clampOffset(-500, 1000, 800)).toBe(-100);
});

test('a picture smaller than the viewport stays centered', () => {
  expect(clampOffset(50, 400, 800)).toBe(0);
});
