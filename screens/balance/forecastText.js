import dayjs from 'dayjs';

import { formatMonthYear } from '../../utils/dates';
import { convertToCents, formatWholeDollars } from '../../utils/money';

/** Why there is no forecast, for each `unavailable_reason`. */
export const UNAVAILABLE_MESSAGES = {
  no_balance: 'A forecast appears once your provider sends your balance.',
  no_budgets: 'A forecast appears once your provider sets up your budgets.',
  lease_ended: "This lease has ended, so there's nothing left to forecast.",
};

function describeEnding({ end_balance: endBalance, end_date: endDate }, amountText) {
  const atEnd = `when your lease ends in ${formatMonthYear(endDate)}`;
  return convertToCents(endBalance) < 0
    ? `You'd be ${amountText ? `${amountText} short` : 'short'} ${atEnd}.`
    : `It should ${amountText ? `recover to ${amountText}` : 'recover'} ${atEnd}.`;
}

/** Returns the {title, message} of a forecast that is available, with no amount if `isBalanceHidden`. */
export function describeForecast(forecast, { isBalanceHidden = false } = {}) {
  const amountText = isBalanceHidden
    ? null
    : `about ${formatWholeDollars(forecast.end_balance.replace('-', ''))}`;
  if (forecast.depletion_date === null) {
    return {
      title: `You're on track to finish ${amountText ? `${amountText} ahead` : 'ahead'}`,
      message: `Your lease ends in ${formatMonthYear(forecast.end_date)}.`,
    };
  }
  const isBelowZero = convertToCents(forecast.points[0].amount) < 0;
  const month = dayjs(forecast.depletion_date).format('MMMM YYYY');
  return {
    title: isBelowZero
      ? "Your balance doesn't cover your costs so far"
      : `Your balance may run out around ${month}`,
    message: describeEnding(forecast, amountText),
  };
}

/**
 * Returns the {title, message} for a forecast's `responsible_category`. One that is within its
 * budget is named because its bill takes the balance below zero.
 */
export function describeResponsibleCategory(category) {
  const { name, annual_budget: budget, projected_annual_spend: projection } = category;
  if (convertToCents(projection) > convertToCents(budget)) {
    return {
      title: `${name} is furthest over its budget`,
      message: `On track for ${formatWholeDollars(projection)} a year, against ${formatWholeDollars(budget)}.`,
    };
  }
  return {
    title: `${name} may be due before your balance covers it`,
    message: `It costs about ${formatWholeDollars(projection)} a year.`,
  };
}
