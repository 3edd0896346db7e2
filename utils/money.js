import { groupThousands, MINUS_SIGN } from './numbers';

const DECIMAL_COMMA_PATTERN = /^(\d*),(\d{0,2})$/;
const AMOUNT_PATTERN = /^(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/;

/** Converts an API amount ("82.40") or a number of dollars to integer cents. */
export function convertToCents(amount) {
  return Math.round(Number(amount) * 100);
}

/** Converts integer cents to an API amount: 8240 becomes "82.40". */
export function convertFromCents(cents) {
  return (cents / 100).toFixed(2);
}

/** Formats an amount with cents: "$1,842.15", "−$120.50". */
export function formatMoney(amount) {
  const cents = convertToCents(amount);
  const [dollarDigits, centDigits] = convertFromCents(Math.abs(cents)).split('.');
  return `${cents < 0 ? MINUS_SIGN : ''}$${groupThousands(dollarDigits)}.${centDigits}`;
}

/** Formats an amount rounded half away from zero to whole dollars: "$3,111". */
export function formatWholeDollars(amount) {
  const cents = convertToCents(amount);
  const dollars = Math.round(Math.abs(cents) / 100);
  return `${cents < 0 && dollars > 0 ? MINUS_SIGN : ''}$${groupThousands(String(dollars))}`;
}

/** Formats a difference with its sign: "+$50.00", "−$12.00". */
export function formatSignedMoney(amount) {
  return `${convertToCents(amount) > 0 ? '+' : ''}${formatMoney(amount)}`;
}

/**
 * Parses typed text to an API amount, or returns null when it is not a non-negative amount.
 * A single comma before one or two final digits is a decimal comma: "82,40" is "82.40".
 */
export function parseAmount(text) {
  const compactText = text.replace(/\s/g, '').replace(/^\$/, '');
  const match = DECIMAL_COMMA_PATTERN.exec(compactText) ?? AMOUNT_PATTERN.exec(compactText);
  if (!match || !/\d/.test(compactText)) return null;

  const [, dollarDigits, centDigits = ''] = match;
  return `${Number(dollarDigits.replace(/,/g, ''))}.${centDigits.padEnd(2, '0')}`;
}
