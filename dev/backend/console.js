const SAMPLE_PDF = '%PDF-1.4\n%%EOF\n';
const TIMEOUT_MS = 60_000;

/**
 * Returns the means to operate the console in a new page of `context`. `errors` collects script
 * errors and CSP violations.
 */
async function createConsoleUser(context, backend) {
  const page = await context.newPage();
  page.setDefaultTimeout(TIMEOUT_MS);
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) errors.push(message.text());
  });

  const findButton = (name, scope = page) => scope.getByRole('button', { name, exact: true });
  const findField = (label) => page.getByLabel(label, { exact: true });
  const openPath = (path) => page.goto(`${backend.url}/console${path}`);

  /** Runs `action`, and waits until the page that it leads to has loaded. */
  async function runAndWaitForPage(action) {
    await Promise.all([page.waitForEvent('load'), action()]);
  }

  const submitForm = (buttonName, scope) =>
    runAndWaitForPage(() => findButton(buttonName, scope).click());

  async function fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) await findField(label).fill(value);
  }

  async function requestCode(email) {
    await fillFields({ 'Work email': email });
    await submitForm('Email me a code');
  }

  /** Opens `path`, which leads to the sign-in page, and signs in by emailed code. */
  async function signIn(email, path = '') {
    await openPath(path);
    await requestCode(email);
    await fillFields({ 'Six-digit code': await backend.getLatestCode(email) });
    await submitForm('Sign in');
  }

  /** Presses a button that asks first, and agrees in the dialog. */
  async function submitConfirmedForm(buttonName, scope) {
    await findButton(buttonName, scope).click();
    await runAndWaitForPage(() => page.locator('dialog [value=confirm]').click());
  }

  /** Chooses files, given as text or buffers by their names, in the page's file input. */
  function chooseFiles(contentsByName) {
    const files = Object.entries(contentsByName).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    }));
    return page.locator('[type=file]').setInputFiles(files);
  }

  /** Uploads a file to import. `kind` is the label of its option, such as "Leases". */
  async function previewImport(kind, contentsByName) {
    await openPath('/imports');
    await page.getByRole('radio', { name: new RegExp(`^${kind}`) }).check();
    await chooseFiles(contentsByName);
    await submitForm('Preview import');
  }

  return {
    page,
    errors,
    chooseFiles,
    fillFields,
    findButton,
    findField,
    runAndWaitForPage,
    openPath,
    previewImport,
    requestCode,
    signIn,
    submitConfirmedForm,
    submitForm,
    findRow: (text) => page.getByRole('row').filter({ hasText: text }),
    followLink: (name) => runAndWaitForPage(() => page.getByRole('link', { name }).first().click()),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
  };
}

/** Returns `rows`, which have the same keys and no commas, as CSV. */
function formatCsv(rows) {
  return [Object.keys(rows[0]), ...rows.map(Object.values)].join('\n');
}

module.exports = { createConsoleUser, formatCsv, SAMPLE_PDF };
