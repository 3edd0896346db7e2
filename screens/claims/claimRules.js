import dayjs from 'dayjs';

import { getErrorMessage } from '../../services/errorMessages';
import { formatIsoDate, getToday } from '../../utils/dates';
import { convertToCents, parseAmount } from '../../utils/money';

// The server enforces the same limits. They are repeated here so that the form works offline.
const MAX_AMOUNT_CENTS = 1_000_000;
const MAX_RECEIPT_AGE_MONTHS = 12;

export function getEarliestReceiptDate() {
  return formatIsoDate(dayjs(getToday()).subtract(MAX_RECEIPT_AGE_MONTHS, 'month'));
}

/** Returns the message for the typed amount, or undefined when it is valid. */
export function validateAmount(text) {
  const amount = parseAmount(text);
  if (amount === null) return 'Enter the total on your receipt, like 82.40.';
  const cents = convertToCents(amount);
  const isInRange = cents > 0 && cents <= MAX_AMOUNT_CENTS;
  return isInRange ? undefined : getErrorMessage({ code: 'amount_out_of_range' });
}

/** Returns the message for the receipt date, or undefined when it is valid. */
export function validateReceiptDate(date) {
  if (!date) return 'Choose the date on your receipt.';
  if (date > getToday()) return getErrorMessage({ code: 'receipt_date_in_future' });
  if (date < getEarliestReceiptDate()) return getErrorMessage({ code: 'receipt_date_too_old' });
  return undefined;
}
