import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { uploadStatement } from '../../dev/backend/statements';
import {
  backend,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  setOnline,
  waitUntilCached,
  waitUntilLive,
} from '../support';
import { launchAsNewDriver } from '../support/figures';

const PDF_PATH = /\/pdf$/;

function openList() {
  return pressButton(/^Statements\. /);
}

/** Opens the list of a driver who has a two-page statement for December 2026. */
async function openListWithStatement() {
  const driver = await backend.createDriver();
  const pdf = await uploadStatement(driver, { pageTexts: ['Summary', 'Transactions'] });
  const phone = await renderApp({ driver });
  await openList();
  return { driver, phone, pdf };
}

function openStatement() {
  return pressButton(/December 2026/);
}

function decodeText(uri) {
  return atob(uri.split(',')[1]);
}

describe('the list', () => {
  test('shows the latest period first', async () => {
    const driver = await backend.createDriver();
    await uploadStatement(driver, { start: '2026-11-01', end: '2026-11-30' });
    await uploadStatement(driver, { start: '2026-12-01', end: '2026-12-31' });
    await renderApp({ driver });

    await openList();

    const titles = await screen.findAllByText(/^\w+ 2026$/);
    expect(titles.map((title) => title.props.children)).toEqual(['December 2026', 'November 2026']);
  });

  test('says when there are none', async () => {
    await launchAsNewDriver();

    await openList();

    expect(await screen.findByText('No statements yet')).toBeOnTheScreen();
  });

  test('says when the provider does not offer them', async () => {
    await launchAsNewDriver({ features: [] });

    await openList();

    await screen.findByRole('heading', { name: 'Statements' });
    expect(
      screen.getByRole('heading', { name: 'Not offered by your provider.' }),
    ).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  test('check 8: the PDF renders and Share offers a saved file', async () => {
    const { phone, pdf } = await openListWithStatement();

    await openStatement();
    await screen.findByText('Page 1 of 2');
    await pressButton('Share');

    await waitFor(() => expect(phone.documentFiles.sharedFiles).toHaveLength(1));
    const [file] = phone.documentFiles.sharedFiles;
    expect(file.fileName).toBe('Statement-EXA482-2026-12-01-to-2026-12-31.pdf');
    expect(file.mimeType).toBe('application/pdf');
    expect(decodeText(file.uri)).toBe(pdf);
  });

  test('Download copies the file out of the app', async () => {
    const { phone, pdf } = await openListWithStatement();
    await openStatement();

    await pressButton('Download');

    await screen.findByText('Statement saved');
    expect(phone.documentFiles.copiedFiles.map(({ uri }) => decodeText(uri))).toEqual([pdf]);
  });

  test('shows the progress of the download', async () => {
    const { phone, pdf } = await openListWithStatement();
    let pdfRequest;
    phone.network.intercept((config, send) => {
      if (!PDF_PATH.test(config.url)) return send();
      pdfRequest = config;
      return new Promise(() => {});
    });
    await openStatement();
    await waitFor(() => expect(pdfRequest).toBeDefined());

    await act(async () => pdfRequest.onDownloadProgress({ loaded: pdf.length / 2 }));

    expect(screen.getByText('Getting your statement… 50%')).toBeOnTheScreen();
  });

  test('an opened statement opens offline after a relaunch', async () => {
    const { driver, phone } = await openListWithStatement();
    await openStatement();
    await screen.findByText('Page 1 of 2');
    await waitUntilCached(phone, driver, 'Statement-EXA482');
    await setOnline(phone, false);
    await relaunchApp(phone);

    await openList();
    await openStatement();

    expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
  });

  test('a replaced PDF is downloaded again, and the old file is deleted', async () => {
    const { driver, phone } = await openListWithStatement();
    await openStatement();
    await screen.findByText('Page 1 of 2');
    await waitUntilLive(phone);

    await uploadStatement(driver, { pageTexts: ['Summary', 'Transactions', 'Correction'] });

    expect(await screen.findByText('Page 1 of 3')).toBeOnTheScreen();
    expect(phone.documentFiles.listPaths()).toHaveLength(1);
  });

  test('a failed download leaves no file, and Retry recovers', async () => {
    const { phone } = await openListWithStatement();
    phone.network.failRequests(PDF_PATH);
    await openStatement();
    await screen.findByText("We couldn't load this");
    expect(phone.documentFiles.listPaths()).toEqual([]);

    phone.network.intercept(null);
    await pressButton('Retry');

    expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
  });

  test('Retry downloads a file that cannot be opened again', async () => {
    const { phone } = await openListWithStatement();
    phone.network.intercept(async (config, send) => {
      const response = await send();
      return PDF_PATH.test(config.url) ? { ...response, data: new Uint8Array(8) } : response;
    });
    await openStatement();
    await screen.findByText("We couldn't open this statement");

    phone.network.intercept(null);
    await pressButton('Retry');

    expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
  });

  test('a 401 for the PDF returns to sign-in and saves nothing', async () => {
    const { phone } = await openListWithStatement();
    phone.network.intercept((config, send) => {
      if (!PDF_PATH.test(config.url)) return send();
      const response = { status: 401, data: new ArrayBuffer(0) };
      throw new AxiosError('status 401', AxiosError.ERR_BAD_REQUEST, config, null, response);
    });

    await openStatement();

    expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
    expect(phone.documentFiles.listPaths()).toEqual([]);
  });

  test('signing out deletes an opened statement', async () => {
    const { phone } = await openListWithStatement();
    await openStatement();
    await screen.findByText('Page 1 of 2');
    await pressButton('Back');
    await pressButton('Back');

    await openTab('Settings');
    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await waitFor(() => expect(phone.documentFiles.listPaths()).toEqual([]));
  });
});
