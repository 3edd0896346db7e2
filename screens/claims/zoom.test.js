import { FITTED_VIEW, panView, zoomView } from './zoom';

const FRAME = { width: 400, height: 600 };
const CENTRE = { x: 200, y: 300 };

test('zooming keeps the point under the fingers still', () => {
  expect(zoomView(FITTED_VIEW, 2, { x: 300, y: 150 }, FRAME)).toEqual({
    scale: 2,
    x: -100,
    y: 150,
  });
});

test('the scale stops at 6', () => {
  expect(zoomView(FITTED_VIEW, 50, CENTRE, FRAME).scale).toBe(6);
});

test('zooming all the way out centres the photo', () => {
  expect(zoomView({ scale: 3, x: 250, y: 80 }, 0.1, CENTRE, FRAME)).toEqual(FITTED_VIEW);
});

test('dragging stops at the edges of the photo', () => {
  const view = panView({ scale: 2, x: 0, y: 0 }, { x: 900, y: -900 }, FRAME);

  expect(view).toEqual({ scale: 2, x: 200, y: -300 });
});
