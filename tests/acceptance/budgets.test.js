import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { SectionList } from 'react-native';

import { createClaim, decideClaim } from '../../dev/backend/claims';
import { backend, getRelativeDate, openTab, pressButton, renderApp } from '../support';
import { launchAsNewDriver, openCategory } from '../support/figures';

async function findRow(name) {
  await openTab('Budgets');
  return within(await screen.findByRole('button', { name: new RegExp(`^${name}\\. `) }));
}

describe('Budgets', () => {
  test('check 3: 2,700 spent of 3,000 shows the risk chip on that category alone', async () => {
    await launchAsNewDriver({
      budgets: [
        { category: 'Fuel', annual_budget: '3000.00', spent_ytd: '2700.00' },
        { category: 'Tyres', annual_budget: '600.00', spent_ytd: '0.00' },
      ],
    });

    expect((await findRow('Fuel')).getByText('Over-budget risk')).toBeOnTheScreen();
    expect((await findRow('Tyres')).queryByText('Over-budget risk')).toBeNull();
  });

  test('a row shows budget, spent, remaining and projected', async () => {
    await launchAsNewDriver({ budgets: [{ annual_budget: '2600.00', spent_ytd: '520.00' }] });

    const row = await findRow('Fuel');

    expect(row.getByText('$520 of $2,600')).toBeOnTheScreen();
    expect(row.getByText('$2,080 left')).toBeOnTheScreen();
    expect(row.getByText('Projected $3,111')).toBeOnTheScreen();
  });

  test('a closed lease has no risk or projection on Home, the list or the detail', async () => {
    await launchAsNewDriver({
      lease: { closed_on: getRelativeDate(-3) },
      budgets: [{ annual_budget: '3000.00', spent_ytd: '2700.00' }],
    });
    await screen.findByText('Past spending');

    await openCategory('Fuel');

    expect(screen.queryByText(/risk|Projected/, { includeHiddenElements: true })).toBeNull();
  });

  test('an overspent category says by how much', async () => {
    await launchAsNewDriver({ budgets: [{ annual_budget: '600.00', spent_ytd: '750.00' }] });

    expect((await findRow('Fuel')).getByText('$150 over')).toBeOnTheScreen();
  });

  test('the card totals every category', async () => {
    await launchAsNewDriver({
      budgets: [
        { category: 'Fuel', annual_budget: '2600.00', spent_ytd: '520.00' },
        { category: 'Tyres', annual_budget: '600.00', spent_ytd: '120.00' },
      ],
    });

    await openTab('Budgets');

    expect(await screen.findByText('$2,560.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('20% of your budgets spent')).toBeOnTheScreen();
  });

  test('a reimbursed claim raises the spend', async () => {
    const driver = await backend.createDriver({ budgets: [{ spent_ytd: '300.00' }] });
    const claim = await createClaim(driver, { amount: '82.40' });
    await decideClaim(driver, claim, 'approved');
    await decideClaim(driver, claim, 'reimbursed');

    await renderApp({ driver });

    expect((await findRow('Fuel')).getByText('$382 of $2,600')).toBeOnTheScreen();
  });

  test('a lease without budgets says when they will appear', async () => {
    await launchAsNewDriver({ budgets: [] });

    await openTab('Budgets');

    expect(await screen.findByText('No budgets yet')).toBeOnTheScreen();
  });
});

describe('Category detail', () => {
  test.each([
    [{ spent_ytd: '520.00' }, /projected spending is more than 10% over budget/],
    [{ spent_ytd: '2400.00' }, /spent at least 90% of this year's budget/],
    [{ spent_ytd: '2700.00' }, /spent more than this year's budget/],
    [{ spent_ytd: '2500.00', cost_type: 'annual' }, /^This cost is paid in one bill a year/],
    [{ spent_ytd: '88.10', year_start: getRelativeDate(-5) }, /based on only 5 days/],
    [{ spent_ytd: '300.00' }, /^At this pace, this budget lasts the lease year/],
  ])('explains %j', async (budget, expectedText) => {
    await launchAsNewDriver({ budgets: [budget] });

    await openCategory('Fuel');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the chart has a text summary', async () => {
    await launchAsNewDriver({ budgets: [{ spent_ytd: '520.00' }] });

    await openCategory('Fuel');

    const summary = /\$520 spent so far, heading for \$3,111 against a budget of \$2,600/;
    expect(screen.getByRole('img', { name: summary })).toBeOnTheScreen();
  });

  test('two equal fills on one day are two rows', async () => {
    await launchAsNewDriver({ transactions: [{ amount: '60.00' }, { amount: '60.00' }] });

    await openCategory('Fuel');

    expect(await screen.findAllByText('$60.00')).toHaveLength(2);
  });

  test('a refund has a minus sign', async () => {
    await launchAsNewDriver({ transactions: [{ amount: '-20.00' }] });

    await openCategory('Fuel');

    expect(await screen.findByText('−$20.00')).toBeOnTheScreen();
  });

  test('the end of the list loads the next page', async () => {
    await launchAsNewDriver({ transactions: Array.from({ length: 55 }, () => ({})) });
    await openCategory('Fuel');
    const getList = () => screen.UNSAFE_getAllByType(SectionList).at(-1);
    const getRowCount = () => getList().props.sections[0]?.data.length;
    await waitFor(() => expect(getRowCount()).toBe(50));

    fireEvent(getList(), 'endReached');

    await waitFor(() => expect(getRowCount()).toBe(55));
  });

  test("a claim's transaction opens the claim", async () => {
    const driver = await backend.createDriver();
    const claim = await createClaim(driver, { amount: '82.40' });
    await decideClaim(driver, claim, 'approved');
    await decideClaim(driver, claim, 'reimbursed');
    const phone = await renderApp({ driver });
    await openCategory('Fuel');

    await pressButton(/\$82\.40/);

    await waitFor(() => expect(phone.network.requests).toContain(`GET /claims/${claim.id}`));
  });
});
