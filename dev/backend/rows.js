const { randomUUID } = require('node:crypto');

const dayjs = require('dayjs');

/** Returns the local date `amount` units from today as YYYY-MM-DD: getRelativeDate(-14, 'month'). */
function getRelativeDate(amount, unit = 'day') {
  return dayjs().add(amount, unit).format('YYYY-MM-DD');
}

function createReference(prefix) {
  return `${prefix}-${randomUUID().slice(0, 8)}`;
}

function createLeaseRow(overrides) {
  return {
    lease_ref: createReference('L'),
    driver_ref: createReference('D'),
    email: `${createReference('driver')}@example.com`,
    driver_name: 'Sam Example',
    vehicle: '2025 Mazda CX-5 Touring',
    rego: 'EXA482',
    start_date: getRelativeDate(-14, 'month'),
    term_months: 36,
    residual_amount: '21096.00',
    annual_km_allowance: 15000,
    next_deduction_amount: '612.40',
    next_deduction_date: getRelativeDate(4),
    pay_frequency: 'fortnightly',
    ...overrides,
  };
}

function createBalanceRow(overrides) {
  return { available: '1842.15', as_of: new Date().toISOString(), ...overrides };
}

function createBudgetRow(overrides) {
  return {
    category: 'Fuel',
    annual_budget: '2600.00',
    spent_ytd: '300.00',
    year_start: getRelativeDate(-61),
    as_of: new Date().toISOString(),
    ...overrides,
  };
}

function createTransactionRow(overrides) {
  return {
    transaction_ref: createReference('T'),
    category: 'Fuel',
    date: getRelativeDate(-6),
    amount: '88.10',
    ...overrides,
  };
}

module.exports = {
  createBalanceRow,
  createBudgetRow,
  createLeaseRow,
  createTransactionRow,
  getRelativeDate,
};
