import {
  EMPTY_DRIVER,
  EXTREME_DRIVER,
  LONG_CATEGORY_NAME,
  openAsNewDriver,
  SEEDED_EMAIL,
  TYPICAL_DRIVER,
} from '../figureDrivers.mjs';
import { getRelativeDate } from '../../backend/rows.js';

const CLOSED_DRIVER = { ...TYPICAL_DRIVER, lease: { closed_on: getRelativeDate(-3) } };

async function openBudgets(stage, driverOptions, appOptions) {
  const driver = await openAsNewDriver(stage, driverOptions, appOptions);
  await stage.openTab('Budgets');
  return driver;
}

async function openCategory(stage, name, driverOptions, appOptions) {
  const driver = await openBudgets(stage, driverOptions, appOptions);
  await stage.pressButton(new RegExp(`^${name}\\. `));
  await stage.waitForText('Transactions');
  return driver;
}

async function openRequestForm(stage, name = 'Fuel', driverOptions = TYPICAL_DRIVER) {
  const driver = await openCategory(stage, name, driverOptions);
  await stage.pressButton('Request change');
  await stage.waitForText('Effect on your pay');
  return driver;
}

async function sendRequest(stage, amount) {
  await stage.typeText('New yearly budget', amount);
  await stage.typeText('Note for your provider', 'Longer commute from February');
  await stage.pressButton('Send request');
  await stage.waitForText('Your request is with');
}

async function decideRequest(driver, decision) {
  const { items } = await driver.feed.get('/feed/budget-requests', {
    params: { state: 'pending' },
  });
  await driver.feed.post(`/feed/budget-requests/${items[0].id}/decision`, decision);
}

export const scenes = {
  closed: (stage) => openBudgets(stage, CLOSED_DRIVER),
  'closed-category': (stage) => openCategory(stage, 'Fuel', CLOSED_DRIVER),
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

  list: (stage) => openBudgets(stage, TYPICAL_DRIVER),
  'list-extreme': (stage) => openBudgets(stage, EXTREME_DRIVER),
  'list-empty': (stage) => openBudgets(stage, EMPTY_DRIVER),
  'list-loading': (stage) => openBudgets(stage, {}, { stalledPaths: /^\/budgets$/ }),

  async 'list-error'(stage) {
    await openBudgets(stage, {}, { failedPaths: /^\/budgets$/ });
    await stage.waitForText("We couldn't load this");
  },

  category: (stage) => openCategory(stage, 'Fuel', TYPICAL_DRIVER),
  'category-extreme': (stage) => openCategory(stage, LONG_CATEGORY_NAME, EXTREME_DRIVER),
  'category-annual': (stage) => openCategory(stage, 'Registration', EXTREME_DRIVER),
  'category-no-spend': (stage) => openCategory(stage, 'Tyres', TYPICAL_DRIVER),
  'category-early-not-offered': (stage) =>
    openCategory(stage, 'Fuel', {
      features: [],
      budgets: [{ year_start: getRelativeDate(-5), spent_ytd: '88.10' }],
    }),

  async 'category-offline'(stage) {
    await openBudgets(stage, TYPICAL_DRIVER);
    await stage.waitForText('Left this lease year');
    await stage.setOnline(false);
    await stage.pressButton(/^Fuel\. /);
  },

  'request-empty': (stage) => openRequestForm(stage),

  async request(stage) {
    const driver = await openRequestForm(stage);
    await sendRequest(stage, '9,000');
    await decideRequest(driver, { state: 'declined', reason: 'Please call us about this one.' });
    await stage.typeText('New yearly budget', '3,900');
    await stage.waitForText('+$50.00');
  },

  async 'request-extreme'(stage) {
    await openRequestForm(stage, LONG_CATEGORY_NAME, EXTREME_DRIVER);
    await stage.typeText('New yearly budget', '0');
    await stage.waitForText('per pay');
  },

  async 'request-invalid'(stage) {
    await openRequestForm(stage);
    await stage.typeText('New yearly budget', '2600');
    await stage.pressButton('Send request');
  },

  async 'request-offline'(stage) {
    await openRequestForm(stage);
    await stage.setOnline(false);
    await stage.typeText('New yearly budget', '3,900');
  },

  async 'request-pending'(stage) {
    await openRequestForm(stage);
    await sendRequest(stage, '3,900');
  },
};
