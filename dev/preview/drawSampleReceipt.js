import dayjs from 'dayjs';

const WIDTH = 1500;
const HEIGHT = 1000;
const PAPER = { left: 300, top: 60, width: 900, height: 760 };
const TILT_RADIANS = -0.015;

/** Draws a fuel receipt for $82.40, dated yesterday, and returns it as a JPEG data URI. */
export function drawSampleReceipt() {
  const lines = [
    '    HARBOUR FUEL STOP',
    '       TAX INVOICE',
    `${dayjs().subtract(1, 'day').format('DD/MM/YYYY')}          08:14`,
    '',
    'ULP 91     43.39L @ 1.899',
    'TOTAL              $82.40',
    'GST INCL            $7.49',
  ];
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');
  context.fillStyle = '#141414';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.translate(PAPER.left, PAPER.top);
  context.rotate(TILT_RADIANS);
  context.fillStyle = '#F4F1E8';
  context.fillRect(0, 0, PAPER.width, PAPER.height);
  context.fillStyle = '#222222';
  context.font = '48px monospace';
  lines.forEach((line, index) => context.fillText(line, 90, 140 + index * 85));
  return canvas.toDataURL('image/jpeg', 0.9);
}
