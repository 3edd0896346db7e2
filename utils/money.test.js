import { formatMoney, formatSignedMoney, formatWholeDollars, parseAmount } from './money';

test.each([
  ['1842.15', '$1,842.15'],
  ['0.00', '$0.00'],
  ['-120.50', '−$120.50'],
  ['1234567.05', '$1,234,567.05'],
])('formatMoney shows %s as %s', (amount, expected) => {
  expect(formatMoney(amount)).toBe(expected);
});

test.each([
  ['3110.50', '$3,111'],
  ['3110.49', '$3,110'],
  ['-2.50', '−$3'],
  ['-0.49', '$0'],
])('formatWholeDollars rounds %s half away from zero to %s', (amount, expected) => {
  expect(formatWholeDollars(amount)).toBe(expected);
});

test.each([
  ['50.00', '+$50.00'],
  ['-12.00', '−$12.00'],
  ['0.00', '$0.00'],
])('formatSignedMoney shows %s as %s', (amount, expected) => {
  expect(formatSignedMoney(amount)).toBe(expected);
});

test.each([
  ['$1,234.50', '1234.50'],
  [' 110.7 ', '110.70'],
  ['19.99', '19.99'],
  ['82,40', '82.40'],
  ['3,900', '3900.00'],
  ['3 900', '3900.00'],
  ['.5', '0.50'],
  ['82.', '82.00'],
])('parseAmount reads "%s" as %s', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each(['', '$', '.', ',', '-5', '1e3', '1.234', '1,23,456', '1.234,50', 'ten'])(
  'parseAmount refuses "%s"',
  (text) => {
    expect(parseAmount(text)).toBeNull();
  },
);
