import { act, screen } from '@testing-library/react-native';

import { StandInController } from '../../dev/controller/StandInController';
import { advanceTime } from '../advanceTime';
import { sendAsAdmin } from '../controllerRequests';
import { createTestEnvironment } from '../createTestEnvironment';
import { createResponse } from '../fakes/FakeNetwork';
import { renderSignedInApp } from '../renderApp';
import { fillField, openSetting, pressButton } from '../userActions';

const FAILURE_TITLE = 'The export failed, and nothing was shared';

async function renderLogger() {
  const environment = createTestEnvironment(new StandInController({ runHours: 0.1 }));
  await renderSignedInApp({ role: 'admin', environment });
  await openSetting('Data logger');
  const { files } = await sendAsAdmin(environment.controller, 'GET /logger');
  return { ...environment, fileRoute: `GET /logger/files/${encodeURIComponent(files[0].name)}` };
}

test('acceptance check 12: shares a stopped log as CSV with its header row', async () => {
  const { fileExport } = await renderLogger();
  await pressButton('Stop logging');
  await pressButton('Confirm');

  await pressButton(/^Export/);
  await advanceTime({ seconds: 1 });

  expect(fileExport.sharedFiles).toEqual([
    {
      name: expect.stringMatching(/\.csv$/),
      text: expect.stringMatching(/^time,parameter,value\r?\n2027-/),
    },
  ]);
});

test('starts a second file when logging is stopped and started', async () => {
  await renderLogger();

  await pressButton('Stop logging');
  await pressButton('Confirm');
  await pressButton('Start logging');
  await pressButton('Confirm');

  expect(screen.getAllByLabelText(/^Export/)).toHaveLength(2);
});

test('changes the interval', async () => {
  const { controller } = await renderLogger();

  await fillField('Interval', '60');
  await pressButton('Apply');
  await pressButton('Confirm');

  expect(await sendAsAdmin(controller, 'GET /logger')).toMatchObject({ intervalSec: 60 });
});

test('refuses an interval above 3600 s', async () => {
  await renderLogger();

  await fillField('Interval', '3601');
  await pressButton('Apply');

  expect(screen.getByText('Enter a value from 1 to 3600 s.')).toBeVisible();
});

describe('a download that takes 50 s', () => {
  async function startSlowExport() {
    const { fileExport, fileRoute, http } = await renderLogger();
    http.delayResponses(fileRoute, 50_000);
    await pressButton(/^Export/);
    return fileExport;
  }

  test('shows its progress', async () => {
    const fileExport = await startSlowExport();

    act(() => fileExport.reportProgress(4000));

    expect(screen.getByText('4 kB downloaded')).toBeVisible();
  });

  test('completes while data keeps arriving', async () => {
    const fileExport = await startSlowExport();

    await advanceTime({ seconds: 25 });
    act(() => fileExport.reportProgress(4000));
    await advanceTime({ seconds: 26 });

    expect(fileExport.sharedFiles).toHaveLength(1);
  });

  test('fails after 30 s without data', async () => {
    await startSlowExport();

    await advanceTime({ seconds: 30 });

    expect(screen.getByText(FAILURE_TITLE)).toBeVisible();
  });

  test('shares nothing after Cancel', async () => {
    const fileExport = await startSlowExport();
    await advanceTime({ seconds: 25 });
    act(() => fileExport.reportProgress(4000));

    await pressButton('Cancel');
    await advanceTime({ seconds: 26 });

    expect(fileExport.sharedFiles).toEqual([]);
  });
});

describe.each([
  ['a truncated log', 'time,parameter,value\n2027-01'],
  ['a web page', '<html>'.padEnd(100_000)],
])('when the download is %s', (_, body) => {
  async function exportInvalidFile() {
    const { fileExport, fileRoute, http } = await renderLogger();
    http.interceptRoute(fileRoute, () => createResponse(200, body));
    await pressButton(/^Export/);
    return fileExport;
  }

  test('displays that the export failed', async () => {
    await exportInvalidFile();

    expect(screen.getByText(FAILURE_TITLE)).toBeVisible();
  });

  test('discards the file', async () => {
    const fileExport = await exportInvalidFile();

    expect(fileExport).toMatchObject({ sharedFiles: [], cachedFiles: new Set() });
  });
});

test('displays the controller’s message for a refused export', async () => {
  const { fileRoute, http } = await renderLogger();
  http.interceptRoute(fileRoute, () =>
    createResponse(409, { code: 'BUSY', message: 'The card is busy' }),
  );

  await pressButton(/^Export/);

  expect(screen.getByText('The card is busy.')).toBeVisible();
});

test('retries an export after a 5xx response', async () => {
  const { fileExport, fileRoute, http } = await renderLogger();
  http.interceptRoute(fileRoute, () => {
    http.restoreRoute(fileRoute);
    return createResponse(503);
  });

  await pressButton(/^Export/);

  expect(fileExport.sharedFiles).toHaveLength(1);
});

test('starts logging with a typed interval', async () => {
  const { controller } = await renderLogger();
  await pressButton('Stop logging');
  await pressButton('Confirm');

  await fillField('Interval', '30');
  await pressButton('Start logging');
  await pressButton('Confirm');

  expect(await sendAsAdmin(controller, 'GET /logger')).toMatchObject({
    running: true,
    intervalSec: 30,
  });
});
