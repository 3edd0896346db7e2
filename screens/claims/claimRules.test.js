import { installAdapters } from '../../adapters/registry';
import { validateAmount, validateReceiptDate } from './claimRules';

function setNow(date) {
  installAdapters({ clock: { now: () => date.getTime() } });
}

test.each(['0.01', '10000', '$1,234.50', ' 110.7 ', '82,40'])('%j is a valid amount', (text) => {
  expect(validateAmount(text)).toBeUndefined();
});

test.each(['0', '0.00', '10000.01'])('%j is outside the limits', (text) => {
  expect(validateAmount(text)).toBe('Enter an amount from $0.01 to $10,000.');
});

test.each(['', '-5', '1e3', '82.405'])('%j is not an amount', (text) => {
  expect(validateAmount(text)).toBe('Enter the total on your receipt, like 82.40.');
});

describe('at 7:40 am on 11 January 2027', () => {
  beforeEach(() => setNow(new Date(2027, 0, 11, 7, 40)));

  test.each([
    ['2027-01-11', undefined],
    ['2026-01-11', undefined],
    ['2027-01-12', "The receipt date can't be in the future."],
    ['2026-01-10', "Receipts more than 12 months old can't be claimed."],
    ['', 'Choose the date on your receipt.'],
  ])('the receipt date %j gives %j', (date, expectedMessage) => {
    expect(validateReceiptDate(date)).toBe(expectedMessage);
  });
});

test('12 months before 29 February is 28 February', () => {
  setNow(new Date(2028, 1, 29, 12));

  expect(validateReceiptDate('2027-02-28')).toBeUndefined();
});
