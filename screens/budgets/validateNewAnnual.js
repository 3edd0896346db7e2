import { getErrorMessage } from '../../services/errorMessages';
import { convertToCents, parseAmount } from '../../utils/money';

const MAX_ANNUAL_BUDGET_CENTS = 100_000_00;

/** Returns the message for the typed `text`, or undefined when it can replace `currentAnnual`. */
export function validateNewAnnual(text, currentAnnual) {
  const amount = parseAmount(text);
  if (amount === null || convertToCents(amount) > MAX_ANNUAL_BUDGET_CENTS) {
    return getErrorMessage({ code: 'budget_out_of_range' });
  }
  return amount === currentAnnual ? getErrorMessage({ code: 'budget_unchanged' }) : undefined;
}
