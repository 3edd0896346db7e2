import { screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { backend, createPhone, openTab, pressButton, renderApp } from '../support';
import { launchOnClaims } from '../support/claims';

function setFontScale(fontScale) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
}

function isButtonInScrollView(name) {
  return screen
    .UNSAFE_getAllByType(ScrollView)
    .some((scrollView) => within(scrollView).queryByRole('button', { name }) !== null);
}

test.each([
  [1, false],
  [2, true],
])('at a font scale of %d, Submit scrolls with the form: %s', async (fontScale, isExpected) => {
  setFontScale(fontScale);
  await launchOnClaims();

  await pressButton('New claim');
  await screen.findByRole('button', { name: 'Submit claim' });

  expect(isButtonInScrollView('Submit claim')).toBe(isExpected);
});

test('the error state of a list screen scrolls to its Retry button', async () => {
  setFontScale(2);
  const phone = createPhone();
  phone.network.failRequests(/^\/budgets$/);
  await renderApp({ phone, driver: await backend.createDriver() });

  await openTab('Budgets');
  await screen.findByRole('button', { name: 'Retry' });

  expect(isButtonInScrollView('Retry')).toBe(true);
});
