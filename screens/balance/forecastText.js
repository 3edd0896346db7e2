import dayjs from 'dayjs';

import { formatMonthYear } from '../../utils/dates';
import { convertToCents, formatWholeDollars } from '../../utils/money';

/** Why there is no forecast, for each `unavailable_reason`. */
export const UNAVAILABLE_MESSAGES = {
  no_balance: 'A forecast appears once your provider sends your balance.',
  no_budgets: 'A forecast appears once your provider sets up your budgets.',
  lease_ended: "This lease has ended, so there's nothing left to forecast.",
};

function describeEnding({ end_balance: endBalance, end_date: endDate }) {
  const amount = formatWholeDollars(endBalance.replace('-', ''));
  const atEnd = `when your lease ends in ${formatMonthYear(endDate)}`;
  return convertToCents(endBalance) < 0
    ? `You'd be about ${amount} short ${atEnd}.`
    : `It should recover to about ${amount} ${atEnd}.`;
}

/** Returns the {title, message} of a forecast that is available. */
export function describeForecast(forecast) {
  if (forecast.depletion_date === null) {
    return {
      title: `You're on track to finish about ${formatWholeDollars(forecast.end_balance)} ahead`,
      message: `Your lease ends in ${formatMonthYear(forecast.end_date)}.`,
    };
  }
  const isBelowZero = convertToCents(forecast.points[0].amount) < 0;
  const month = dayjs(forecast.depletion_date).format('MMMM YYYY');
  return {
    title: isBelowZero
      ? "Your balance doesn't cover your costs so far"
      : `Your balance may run out around ${month}`,
    message: describeEnding(forecast),
  };
}
