import dayjs from 'dayjs';

const WIDTH = 900;
const HEIGHT = 760;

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
  context.fillStyle = '#F4F1E8';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = '#222222';
  context.font = '48px monospace';
  lines.forEach((line, index) => context.fillText(line, 90, 140 + index * 85));
  return canvas.toDataURL('image/jpeg', 0.9);
}
