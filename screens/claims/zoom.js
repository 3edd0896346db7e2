import { clampValue } from '../../utils/numbers';

// A view is {scale, x, y}: the photo is scaled about the centre of its frame, then moved by x and y.

export const MAX_SCALE = 6;
export const FITTED_VIEW = { scale: 1, x: 0, y: 0 };

/** Moves `view` by `offset`, no further than keeps `frame` ({width, height}) covered. */
export function panView(view, offset, frame) {
  const maxX = (frame.width * (view.scale - 1)) / 2;
  const maxY = (frame.height * (view.scale - 1)) / 2;
  return {
    scale: view.scale,
    x: clampValue(view.x + offset.x, -maxX, maxX),
    y: clampValue(view.y + offset.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`, keeping still what is under `focus`, a point in `frame`. */
export function zoomView(view, factor, focus, frame) {
  const scale = clampValue(view.scale * factor, 1, MAX_SCALE);
  const offsetRatio = 1 - scale / view.scale;
  const offset = {
    x: (focus.x - frame.width / 2 - view.x) * offsetRatio,
    y: (focus.y - frame.height / 2 - view.y) * offsetRatio,
  };
  return panView({ ...view, scale }, offset, frame);
}
