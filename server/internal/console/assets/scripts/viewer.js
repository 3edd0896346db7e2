const ZOOM_LEVELS = [1, 1.5, 2, 3, 4];
const VIEWPORT_PADDING_PX = 16;

/** Adds zoom and rotation to the receipt in `viewer`. A zoomed image scrolls in its viewport. */
function initializeViewer(viewer) {
  const viewport = viewer.querySelector('.viewer-viewport');
  const frame = viewer.querySelector('.viewer-frame');
  const image = frame.querySelector('img');
  let zoomIndex = 0;
  let quarterTurnCount = 0;

  function updateLayout() {
    if (image.naturalWidth === 0) return;
    const { naturalWidth, naturalHeight } = image;
    const isSideways = quarterTurnCount % 2 === 1;
    const [width, height] = isSideways ? [naturalHeight, naturalWidth] : [naturalWidth, naturalHeight];
    const fitScale = Math.min(
      (viewport.offsetWidth - 2 * VIEWPORT_PADDING_PX - 1) / width,
      (viewport.offsetHeight - 2 * VIEWPORT_PADDING_PX - 1) / height,
    );
    const scale = fitScale * ZOOM_LEVELS[zoomIndex];
    Object.assign(frame.style, { width: `${width * scale}px`, height: `${height * scale}px` });
    Object.assign(image.style, {
      width: `${naturalWidth * scale}px`,
      height: `${naturalHeight * scale}px`,
      rotate: `${quarterTurnCount * 90}deg`,
    });
    viewport.scrollTo(
      (viewport.scrollWidth - viewport.clientWidth) / 2,
      (viewport.scrollHeight - viewport.clientHeight) / 2,
    );
    viewer.querySelector('output').textContent = `${ZOOM_LEVELS[zoomIndex] * 100}%`;
  }

  function showLoadError() {
    for (const child of viewer.children) child.hidden = !child.matches('.empty');
  }

  const actions = {
    'zoom-in': () => (zoomIndex = Math.min(zoomIndex + 1, ZOOM_LEVELS.length - 1)),
    'zoom-out': () => (zoomIndex = Math.max(zoomIndex - 1, 0)),
    rotate: () => (quarterTurnCount = (quarterTurnCount + 1) % 4),
  };
  for (const button of viewer.querySelectorAll('[data-action]')) {
    button.addEventListener('click', () => {
      actions[button.dataset.action]();
      updateLayout();
    });
  }
  new ResizeObserver(updateLayout).observe(viewer);
  image.decode().then(updateLayout, showLoadError);
}

document.querySelectorAll('.viewer').forEach(initializeViewer);
