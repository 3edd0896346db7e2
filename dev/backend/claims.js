const { execFileSync } = require('node:child_process');
const { randomUUID } = require('node:crypto');

const axios = require('axios');

const { ROOT_DIRECTORY } = require('./process');
const { getRelativeDate } = require('./rows');

const renderedReceipts = new Map();

/** Returns the JPEG of a receipt that Tesseract can read. The default is $82.40 of fuel yesterday. */
function renderReceipt({ date = getRelativeDate(-1), ...options } = {}) {
  const flags = Object.entries({ date, ...options }).map(([name, value]) => `-${name}=${value}`);
  const key = flags.join(' ');
  if (!renderedReceipts.has(key)) {
    const command = ['-C', 'server', 'run', './dev/renderreceipt', ...flags];
    renderedReceipts.set(key, execFileSync('go', command, { cwd: ROOT_DIRECTORY }));
  }
  return renderedReceipts.get(key);
}

/** Submits a claim through the API of `driver`, in the category called `category`, and returns it. */
async function createClaim(driver, { category = 'Fuel', jpeg = renderReceipt(), ...fields } = {}) {
  const form = new FormData();
  form.append('file', new File([jpeg], 'receipt.jpg', { type: 'image/jpeg' }));
  const upload = await driver.api.post('/media?ocr=false', form);
  const budgets = await driver.api.get('/budgets');
  return driver.api.post('/claims', {
    id: randomUUID(),
    category_id: budgets.items.find(({ name }) => name === category).id,
    image_key: upload.image_key,
    amount: '82.40',
    receipt_date: getRelativeDate(-1),
    ...fields,
  });
}

/** Moves `claim` to `state` through the provider's feed. */
function decideClaim(driver, claim, state, reason) {
  return driver.feed.post(`/feed/claims/${claim.id}/decision`, { state, reason });
}

/** Adds a reading for each [date, kilometres] of `rows`, and returns them in the same order. */
async function createReadings(driver, rows) {
  const readings = [];
  for (const [date, readingKm] of rows) {
    readings.push(
      await driver.api.post('/readings', { id: randomUUID(), date, reading_km: readingKm }),
    );
  }
  return readings;
}

/** Enters a rate for each [date, cents per kilometre] of `rows` in the console, as staff do. */
async function enterChargingRates(backend, provider, rows) {
  const postForm = (path, fields, headers) =>
    axios.post(`${backend.url}/console${path}`, new URLSearchParams(fields), {
      headers,
      proxy: false,
      maxRedirects: 0,
      validateStatus: (status) => status < 400,
    });

  const email = provider.staff_email;
  await postForm('/sign-in', { email });
  const reply = await postForm('/sign-in/code', {
    email,
    code: await backend.getLatestCode(email),
  });
  const cookie = reply.headers['set-cookie'].map((header) => header.split(';')[0]).join('; ');
  for (const [date, centsPerKm] of rows) {
    const rate = { effective_from: date, cents_per_km: centsPerKm };
    await postForm('/settings/charging-rates', rate, { Cookie: cookie });
  }
}

module.exports = { createClaim, enterChargingRates, createReadings, decideClaim, renderReceipt };
