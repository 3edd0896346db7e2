import { screen } from '@testing-library/react-native';

import { backend, pressButton, renderApp, signInWithCode } from '../support';
import { waitUntilIdle } from '../support/claims';

test("a notification that is tapped while signed out does not select another driver's lease", async () => {
  const previousDriver = await backend.createDriver();
  const previousLease = await previousDriver.api.get('/lease');
  const driver = await backend.createDriver({ lease: { vehicle: '2026 Kia EV5' } });
  const phone = await renderApp();
  phone.pushGateway.emitTap({ lease_id: previousLease.id, target_type: 'lease' });

  await signInWithCode(driver.email);
  await pressButton('Continue');
  await screen.findByTestId('tab-Home');
  await waitUntilIdle();

  expect(screen.getByText('2026 Kia EV5')).toBeOnTheScreen();
});
