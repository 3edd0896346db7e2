import {
  EMPTY_DRIVER,
  EXTREME_DRIVER,
  LONG_CATEGORY_NAME,
  openAsNewDriver,
  SEEDED_EMAIL,
  TYPICAL_DRIVER,
} from '../drivers.mjs';
import { getRelativeDate } from '../../backend/rows.js';

const CLOSED_DRIVER = { ...TYPICAL_DRIVER, lease: { closed_on: getRelativeDate(-3) } };

async function openBudgets(context, driverOptions, appOptions) {
  const driver = await openAsNewDriver(context, driverOptions, appOptions);
  await context.openTab('Budgets');
  return driver;
}

async function openCategory(context, name, driverOptions, appOptions) {
  const driver = await openBudgets(context, driverOptions, appOptions);
  await context.pressButton(new RegExp(`^${name}\\. `));
  await context.waitForText('Transactions');
  return driver;
}

async function openRequestForm(context, name = 'Fuel', driverOptions = TYPICAL_DRIVER) {
  const driver = await openCategory(context, name, driverOptions);
  await context.pressButton('Request change');
  await context.waitForText('Effect on your pay');
  return driver;
}

async function sendRequest(context, amount) {
  await context.typeText('New yearly budget', amount);
  await context.typeText('Note for your provider', 'Longer commute from February');
  await context.pressButton('Send request');
  await context.waitForText('Your request is with');
}

async function decideRequest(driver, decision) {
  const { items } = await driver.feed.get('/feed/budget-requests', {
    params: { state: 'pending' },
  });
  await driver.feed.post(`/feed/budget-requests/${items[0].id}/decision`, decision);
}

export const scenes = {
  closed: (context) => openBudgets(context, CLOSED_DRIVER),
  'closed-category': (context) => openCategory(context, 'Fuel', CLOSED_DRIVER),
  async seeded({ openApp, openTab, waitForText }) {
    await openApp({ email: SEEDED_EMAIL });
    await openTab('Budgets');
    await waitForText('Left this lease year');
  },

  async 'seeded-category'({ openApp, openTab, pressButton, waitForText }) {
    await openApp({ email: SEEDED_EMAIL });
    await openTab('Budgets');
    await pressButton(/^Fuel\. /);
    await waitForText('Transactions');
  },

  list: (context) => openBudgets(context, TYPICAL_DRIVER),
  'list-extreme': (context) => openBudgets(context, EXTREME_DRIVER),
  'list-empty': (context) => openBudgets(context, EMPTY_DRIVER),
  'list-loading': (context) => openBudgets(context, {}, { stalledPaths: /^\/budgets$/ }),

  async 'list-error'(context) {
    await openBudgets(context, {}, { failedPaths: /^\/budgets$/ });
    await context.waitForText("We couldn't load this");
  },

  category: (context) => openCategory(context, 'Fuel', TYPICAL_DRIVER),
  'category-extreme': (context) => openCategory(context, LONG_CATEGORY_NAME, EXTREME_DRIVER),
  'category-annual': (context) => openCategory(context, 'Registration', EXTREME_DRIVER),
  'category-no-spend': (context) => openCategory(context, 'Tyres', TYPICAL_DRIVER),
  'category-early-not-offered': (context) =>
    openCategory(context, 'Fuel', {
      features: [],
      budgets: [{ year_start: getRelativeDate(-5), spent_ytd: '88.10' }],
    }),

  async 'category-offline'(context) {
    await openBudgets(context, TYPICAL_DRIVER);
    await context.waitForText('Left this lease year');
    await context.setOnline(false);
    await context.pressButton(/^Fuel\. /);
  },

  'request-empty': (context) => openRequestForm(context),

  async request(context) {
    const driver = await openRequestForm(context);
    await sendRequest(context, '9,000');
    await decideRequest(driver, { state: 'declined', reason: 'Please call us about this one.' });
    await context.typeText('New yearly budget', '3,900');
    await context.waitForText('+$50.00');
    await context.waitUntilToastHides();
  },

  async 'request-extreme'(context) {
    await openRequestForm(context, LONG_CATEGORY_NAME, EXTREME_DRIVER);
    await context.typeText('New yearly budget', '0');
    await context.waitForText('per pay');
  },

  async 'request-invalid'(context) {
    await openRequestForm(context);
    await context.typeText('New yearly budget', '2600');
    await context.pressButton('Send request');
  },

  async 'request-offline'(context) {
    await openRequestForm(context);
    await context.setOnline(false);
    await context.typeText('New yearly budget', '3,900');
  },

  async 'category-pending'(context) {
    await openRequestForm(context);
    await sendRequest(context, '3,900');
    await context.pressButton('Back');
    await context.waitUntilToastHides();
  },

  async 'request-pending'(context) {
    await openRequestForm(context);
    await sendRequest(context, '3,900');
  },
};
