import { fireEvent, screen } from '@testing-library/react-native';

import { backend, pressButton, renderApp } from '../support';
import { launchAsNewDriver, launchAt, resetServerClock } from '../support/figures';

const NOW = '2027-01-10T12:00:00Z';

afterEach(resetServerClock);

async function openEndOfLease() {
  await pressButton(/^Residual /);
  await screen.findByRole('heading', { name: 'Your usual choices' });
}

test('shows the end date and what to set aside each pay', async () => {
  await launchAt(NOW, {
    lease: {
      start_date: '2025-01-10',
      residual_amount: '12000.00',
      pay_frequency: 'monthly',
      next_deduction_date: '2027-01-15',
    },
  });

  await openEndOfLease();

  expect(screen.getByText('10 Jan 2028')).toBeOnTheScreen();
  expect(screen.getByText('Set aside each month')).toBeOnTheScreen();
  expect(screen.getByText('$1,000.00')).toBeOnTheScreen();
  expect(screen.getByText('Estimate')).toBeOnTheScreen();
});

test.each([
  [true, /^Includes GST$/],
  [false, /^Excludes GST/],
])('residual_includes_gst %s shows its GST basis', async (includesGst, expectedText) => {
  await launchAsNewDriver({ lease: { residual_includes_gst: includesGst } });

  await openEndOfLease();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('says nothing of GST when the provider gave no basis', async () => {
  await launchAsNewDriver();

  await openEndOfLease();

  expect(screen.queryByText(/GST/)).toBeNull();
});

test('a lease past its term has nothing to set aside', async () => {
  await launchAt(NOW, { lease: { start_date: '2023-12-01', next_deduction_date: '2026-11-26' } });

  await openEndOfLease();

  expect(screen.getByText('Term ended')).toBeOnTheScreen();
  expect(screen.queryByText(/^Set aside/)).toBeNull();
});

test.each([
  [/Call/, 'tel:0255501234'],
  [/Email/, 'mailto:help@example.com'],
  [/Website/, 'https://example.com/leases'],
])("%s opens the provider's contact", async (name, expectedUrl) => {
  const provider = await backend.createProvider({
    contact_phone: '(02) 5550 1234',
    contact_email: 'help@example.com',
    contact_url: 'https://example.com/leases',
  });
  const { email } = await backend.loadLease(provider, {});
  const phone = await renderApp({ driver: await backend.signIn(email) });
  await openEndOfLease();

  fireEvent.press(screen.getByRole('link', { name }));

  expect(phone.system.openedUrls).toEqual([expectedUrl]);
});
