import { formatCsv, SAMPLE_PDF } from '../backend/console.js';
import { createLeaseRow, getRelativeDate } from '../backend/rows.js';

const SEEDED_LEASE = { lease_ref: 'L-1001', driver_ref: 'D-1001', email: 'sam@example.com' };
const LONG_IMPORT_ROW_COUNT = 50_000;

/** Returns a scene that opens `path` and follows the links called `linkNames`. */
function createVisit(path, ...linkNames) {
  return async (user) => {
    await user.openPath(path);
    for (const name of linkNames) await user.followLink(name);
  };
}

/** Returns a scene that plays `openForm`, fills in the fields and presses a button. */
function createSubmission(openForm, valuesByLabel, buttonName) {
  return async (user) => {
    await openForm(user);
    await user.fillFields(valuesByLabel);
    await user.submitForm(buttonName);
  };
}

/** Returns a scene that plays `playScene` and scrolls to the end of the page. */
function createScrolled(playScene) {
  return async (user) => {
    await playScene(user);
    await user.page.locator('.page > :last-child').scrollIntoViewIfNeeded();
  };
}

/** Returns a scene in which someone else submits the same form first. */
function createConflict(openForm, valuesByLabel, buttonName) {
  return async (user) => {
    await openForm(user);
    await user.fillFields(valuesByLabel);
    const { url, form } = await user.findButton(buttonName).evaluate((button) => ({
      url: button.form.action,
      form: Object.fromEntries(new FormData(button.form, button)),
    }));
    await user.page.request.post(url, { form });
    await user.submitForm(buttonName);
  };
}

function previewLeases(user, overridesList) {
  const file = formatCsv(overridesList.map(createLeaseRow));
  return user.previewImport('Leases', { 'leases.csv': file });
}

async function selectReimbursements(user) {
  await user.openPath('/reimbursements');
  await user.findField('Select all').check();
  await user.findRow('Above balance').first().getByRole('checkbox').uncheck();
}

const visitLease = (...linkNames) => createVisit('/leases?q=L-1001', 'Sam', ...linkNames);

export const signedOutScenes = {
  'sign-in': createVisit(''),
  'sign-in-error': createSubmission(createVisit(''), { 'Work email': 'pat' }, 'Email me a code'),
  'sign-in-code-error': async (user) => {
    await user.openPath('');
    await user.requestCode('staff@example.com');
    await user.fillFields({ 'Six-digit code': '12345' });
    await user.submitForm('Sign in');
  },
  'admin-only': (user) => user.signIn('staff@example.com', '/settings'),
};

// Scenes that change the sample data come after those that only read it.
export const seededScenes = {
  claims: createVisit('/claims'),
  'claim-mismatch': createVisit('/claims', 'Amara'),
  'claim-duplicate': createVisit('/claims', 'Possible duplicate'),
  'claim-home-charging': createVisit('/claims?q=zoe@', 'Charging'),
  'claim-rejected': createVisit('/claims?state=rejected'),
  'claim-zoomed': async (user) => {
    await user.openPath('/claims');
    for (const name of ['Zoom in', 'Zoom in', 'Rotate']) await user.findButton(name).click();
  },
  'claim-error': createSubmission(createVisit('/claims'), {}, 'Reject'),
  'budget-requests': createVisit('/budget-requests'),
  reimbursements: selectReimbursements,
  leases: createVisit('/leases'),
  'leases-no-match': createVisit('/leases?q=nobody'),
  lease: visitLease(),
  'lease-scrolled': createScrolled(visitLease()),
  'lease-longest': createVisit('/leases?q=L-1004', 'Max'),
  'lease-transactions': visitLease('Transactions'),
  'lease-readings': visitLease('Odometer readings'),
  'lease-edit': visitLease('Edit lease'),
  'lease-new-error': createSubmission(createVisit('/leases/new'), { Email: 'jo' }, 'Add lease'),
  'budget-edit': visitLease('Edit Fuel'),
  odometer: createVisit('/leases/odometer'),
  statements: createVisit('/statements'),
  'statement-new': createVisit('/statements/new'),
  imports: createVisit('/imports?kind=balances'),
  settings: createVisit('/settings'),
  'settings-error': createSubmission(createVisit('/settings'), { Phone: 'call' }, 'Save settings'),
  staff: createVisit('/settings/staff'),
  'staff-dialog': async (user) => {
    await user.openPath('/settings/staff');
    await user.findButton('Remove').last().click();
  },
  'charging-rates': createVisit('/settings/charging-rates'),
  'not-found': createVisit('/unknown'),

  'claim-approved': createSubmission(createVisit('/claims'), {}, 'Approve'),
  'claim-conflict': createConflict(createVisit('/claims'), {}, 'Approve'),
  'budget-request-approved': createSubmission(createVisit('/budget-requests'), {}, 'Approve'),
  'reimbursements-paid': async (user) => {
    await selectReimbursements(user);
    await user.submitConfirmedForm('Mark reimbursed');
  },
  'balance-stale': createConflict(
    visitLease('Edit balance'),
    { 'Available balance, $': '1,500.00' },
    'Save balance',
  ),
  'statement-results': async (user) => {
    await user.openPath('/statements');
    const period = `${getRelativeDate(-30)}_${getRelativeDate(-1)}`;
    const fileNames = [`L-1001_${period}.pdf`, `L-9999_${period}.pdf`, 'Scan 12.pdf'];
    await user.chooseFiles(Object.fromEntries(fileNames.map((name) => [name, SAMPLE_PDF])));
    await user.submitForm('Upload files');
  },
  'import-errors': (user) =>
    previewLeases(user, [{ start_date: '31/31/2026' }, {}, { pay_frequency: 'daily', email: '' }]),
  'import-preview': (user) => previewLeases(user, [SEEDED_LEASE, { lease_ref: 'L-2001' }]),
  'import-completed': async (user) => {
    await previewLeases(user, [{ lease_ref: 'L-2002' }]);
    await user.submitForm('Confirm import');
    await user.waitForText('Imported.');
  },
  'feed-key': async (user) => {
    await user.openPath('/settings/feed-key');
    await user.submitConfirmedForm('Replace the key');
  },
  audit: createVisit('/audit'),
};

export const emptyScenes = {
  'claims-empty': createVisit('/claims'),
  'budget-requests-empty': createVisit('/budget-requests'),
  'reimbursements-empty': createVisit('/reimbursements'),
  'leases-empty': createVisit('/leases'),
  'odometer-empty': createVisit('/leases/odometer'),
  'statements-empty': createVisit('/statements'),
  'imports-empty': createVisit('/imports'),
  'audit-empty': createVisit('/audit?q=nothing'),
  'charging-rates-empty': createVisit('/settings/charging-rates'),
  'import-working': async (user) => {
    const createOverrides = (_, index) => ({
      lease_ref: `L-${index}`,
      driver_ref: `D-${index}`,
      email: `driver-${index}@example.com`,
    });
    await previewLeases(user, Array.from({ length: LONG_IMPORT_ROW_COUNT }, createOverrides));
    await user.submitForm('Confirm import');
    // This cancels the page's refresh.
    await user.page.evaluate(() => window.stop());
  },
};
