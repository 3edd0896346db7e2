const axios = require('axios');

const rows = require('./rows');

const getLocalTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Returns an axios instance that resolves to the reply's body, and names that body when it fails. */
function createHttpClient(baseURL, token) {
  const headers = { 'Time-Zone': getLocalTimeZone(), Authorization: token && `Bearer ${token}` };
  const client = axios.create({ baseURL, headers, proxy: false });
  client.interceptors.response.use(
    (response) => response.data,
    (error) => {
      if (!error.response) throw error;
      const { config, message, response } = error;
      const details = `${config.method} ${config.url}: ${message} ${JSON.stringify(response.data)}`;
      throw Object.assign(new Error(details), { status: response.status });
    },
  );
  return client;
}

/** Returns the means to set up and inspect the dev server at `url`, for tests and screenshots. */
function createBackendClient(url) {
  const http = createHttpClient(url);

  async function getLatestCode(email) {
    const { items } = await http.get('/dev/mail', { params: { to: email } });
    return items[0]?.code;
  }

  /** Signs in by emailed code. `api` calls the driver API with the new session. */
  async function signIn(email) {
    await http.post('/auth/email/start', { email });
    const code = await getLatestCode(email);
    const session = await http.post('/auth/email/verify', { email, code });
    return { email, session, api: createHttpClient(url, session.token) };
  }

  /** `settings` is the body of POST /dev/providers. `feed` calls the feed with the provider's key. */
  async function createProvider(settings) {
    const body = { name: 'Example Leasing', time_zone: getLocalTimeZone(), ...settings };
    const provider = await http.post('/dev/providers', body);
    return { ...provider, feed: createHttpClient(url, provider.feed_key) };
  }

  /**
   * Loads a lease through the feed of `provider`, and returns its row. Each option overrides columns
   * of a default row; `balance: null` and `budgets: []` load none.
   */
  async function loadLease(provider, { lease, balance = {}, budgets = [{}], transactions = [] }) {
    const leaseRow = rows.createLeaseRow(lease);
    await provider.feed.post('/feed/leases', [leaseRow]);

    async function importRows(path, createRow, overridesList) {
      if (overridesList.length === 0) return;
      const withLease = (overrides) => createRow({ lease_ref: leaseRow.lease_ref, ...overrides });
      await provider.feed.post(path, overridesList.map(withLease));
    }
    await importRows('/feed/balances', rows.createBalanceRow, balance ? [balance] : []);
    await importRows('/feed/budgets', rows.createBudgetRow, budgets);
    await importRows('/feed/transactions', rows.createTransactionRow, transactions);
    return leaseRow;
  }

  /** Creates a provider with `features` and one signed-in driver. Other options go to loadLease. */
  async function createDriver({ features, ...leaseOptions } = {}) {
    const provider = await createProvider({ features });
    const leaseRow = await loadLease(provider, leaseOptions);
    return { ...(await signIn(leaseRow.email)), provider, feed: provider.feed, leaseRow };
  }

  return {
    url,
    http,
    createDriver,
    createProvider,
    getLatestCode,
    loadLease,
    signIn,
    listPushes: async (token) => (await http.get('/dev/pushes', { params: { token } })).items,
    runJobs: () => http.post('/dev/jobs/run'),
  };
}

module.exports = { createBackendClient };
