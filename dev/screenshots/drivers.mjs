import { getRelativeDate } from '../backend/rows.js';

// Options for backend.createDriver that the scenes of several screens share.

export const SEEDED_EMAIL = 'sam@example.com';

export const TYPICAL_DRIVER = {
  lease: { residual_includes_gst: true },
  budgets: [
    { category: 'Fuel', annual_budget: '2600.00', spent_ytd: '520.00' },
    { category: 'Insurance', annual_budget: '1800.00', spent_ytd: '300.00' },
    { category: 'Servicing', annual_budget: '900.00', spent_ytd: '120.00' },
    { category: 'Tyres', annual_budget: '600.00', spent_ytd: '0.00' },
    { category: 'Car wash', annual_budget: '240.00', spent_ytd: '30.00' },
  ],
  transactions: [6, 14, 23, 35, 48].map((dayCount) => ({
    date: getRelativeDate(-dayCount),
    description: 'Fuel card',
  })),
};

export const LONG_CATEGORY_NAME = 'Servicing, maintenance and roadside assistance';

/** The longest names and the largest amounts, with every alert. */
export const EXTREME_DRIVER = {
  lease: {
    driver_name: 'Alexandria-Josephine Featherstonehaugh',
    vehicle: '2026 Mercedes-Benz EQE 350 4MATIC AMG Line Night Edition SUV',
    rego: 'WWW888WW',
    residual_amount: '148250.75',
    residual_includes_gst: false,
    next_deduction_amount: '12612.40',
    next_deduction_date: getRelativeDate(-3),
    registration_due: getRelativeDate(12),
    next_service_due: getRelativeDate(-5),
  },
  balance: { available: '-123456.78' },
  budgets: [
    { category: LONG_CATEGORY_NAME, annual_budget: '100000.00', spent_ytd: '223456.78' },
    { category: 'Fuel', annual_budget: '3000.00', spent_ytd: '2700.00' },
    { category: 'Registration', annual_budget: '950.00', spent_ytd: '940.00', cost_type: 'annual' },
  ],
  transactions: [
    {
      category: LONG_CATEGORY_NAME,
      amount: '123456.78',
      description: 'Mercedes-Benz Sydney Northern Beaches Service Centre',
    },
    { category: LONG_CATEGORY_NAME, amount: '-120.50' },
  ],
};

export const EMPTY_DRIVER = { balance: null, budgets: [] };

/** Opens the app as a new driver made from `driverOptions`, and returns the driver. */
export async function openAsNewDriver(context, driverOptions, appOptions) {
  const driver = await context.backend.createDriver(driverOptions);
  await context.openApp({ driver, ...appOptions });
  return driver;
}
