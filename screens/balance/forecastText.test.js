import { describeForecast, describeResponsibleCategory } from './forecastText';

function createForecast({ startAmount, endAmount }) {
  return {
    end_date: '2028-11-10',
    end_balance: endAmount,
    depletion_date: '2027-03-04',
    points: [{ date: '2027-01-10', amount: startAmount }],
  };
}

test('a balance that dips below zero and recovers says both', () => {
  expect(describeForecast(createForecast({ startAmount: '200.00', endAmount: '450.00' }))).toEqual({
    title: 'Your balance may run out around March 2027',
    message: 'It should recover to about $450 when your lease ends in Nov 2028.',
  });
});

test('a balance that starts below zero does not say that it may run out', () => {
  const forecast = createForecast({ startAmount: '-20.00', endAmount: '-450.00' });

  expect(describeForecast(forecast).title).toBe("Your balance doesn't cover your costs so far");
});

test('a responsible category that is within its budget is not called over it', () => {
  const category = {
    name: 'Insurance',
    annual_budget: '1400.00',
    projected_annual_spend: '1400.00',
  };

  expect(describeResponsibleCategory(category)).toEqual({
    title: 'Insurance may be due before your balance covers it',
    message: 'It costs about $1,400 a year.',
  });
});
