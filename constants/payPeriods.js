/** The length of each pay frequency, as in "each fortnight". */
export const PAY_PERIOD_NAMES = { weekly: 'week', fortnightly: 'fortnight', monthly: 'month' };
