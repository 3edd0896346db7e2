import { formatCount, formatKilometres, parseKilometres } from './numbers';

test('formatKilometres groups thousands', () => {
  expect(formatKilometres(19988)).toBe('19,988 km');
});

test.each([
  [1, '1 claim'],
  [1200, '1,200 claims'],
])('formatCount shows %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'claim')).toBe(expected);
});

test.each(['20150', '20,150', '20 150', ' 20150 '])('parseKilometres reads "%s"', (text) => {
  expect(parseKilometres(text)).toBe(20150);
});

test.each(['', '20150.5', '20150,5', '-1', '20k'])('parseKilometres refuses "%s"', (text) => {
  expect(parseKilometres(text)).toBeNull();
});
