import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { StandInController } from '../../dev/controller/StandInController';
import { type RunningServer, startServer } from '../../dev/controller/startServer';
import { fetchBody } from '../../dev/controller/testClient';

const HOSTNAME = '127.0.0.1';

let controller: StandInController;
let server: RunningServer;

beforeEach(async () => {
  controller = new StandInController();
  server = await startServer(controller, { hostname: HOSTNAME, port: 0 });
});

afterEach(() => server.close());

/** Runs the command, and pipes the password to it. */
async function runCheck(userName = 'admin', password = `${userName}123`) {
  const options = ['--url', `http://${HOSTNAME}:${server.port}`, '--user', userName];
  const child = spawn(process.execPath, [
    '--import',
    'tsx',
    'dev/scripts/checkController.ts',
    ...options,
  ]);
  child.stdin.end(`${password}\n`);
  const [output] = await Promise.all([text(child.stdout), once(child, 'close')]);
  return { lines: output.trimEnd().split('\n'), exitCode: child.exitCode };
}

function replaceResponse(path: string, body: string) {
  const serveRequest = controller.fetch.bind(controller);
  jest
    .spyOn(controller, 'fetch')
    .mockImplementation((url, init) =>
      new URL(url).pathname.startsWith(path)
        ? Promise.resolve(new Response(body))
        : serveRequest(url, init),
    );
}

test('passes every route of the stand-in', async () => {
  const { lines, exitCode } = await runCheck();

  expect(lines.filter((line) => !line.startsWith('passed'))).toEqual([]);
  expect(exitCode).toBe(0);
});

test('sends no write but the login and the logout', async () => {
  const fetchSpy = jest.spyOn(controller, 'fetch');

  await runCheck();

  const writes = fetchSpy.mock.calls.filter(([, init]) => init?.method !== 'GET');
  expect(new Set(writes.map(([url]) => new URL(url).pathname))).toEqual(
    new Set(['/login', '/logout']),
  );
});

test('stops with exit code 1 after a refused login', async () => {
  expect(await runCheck('admin', 'wrong')).toEqual({
    lines: [
      'passed  GET /info',
      'failed  POST /login: POST /login returned HTTP 401 (INVALID_CREDENTIALS)',
    ],
    exitCode: 1,
  });
});

test('skips a route that the role may not read', async () => {
  const { lines } = await runCheck('viewer');

  expect(lines).toContain('skipped GET /users: needs the admin role');
});

test('skips the route of a parameter that the controller lacks', async () => {
  const [, ...otherParameters] = await fetchBody<object[]>(controller, '/parameters');
  replaceResponse('/parameters', JSON.stringify(otherParameters));

  const { lines } = await runCheck();

  expect(lines).toContain('skipped GET /pid/temp: the controller has no parameter temp');
});

test('names the field that violates a schema', async () => {
  replaceResponse('/vessel', '{"currentVesselId":2}');

  const { lines } = await runCheck();

  expect(lines).toContainEqual(expect.stringMatching(/^failed +GET \/vessel.*"currentVesselId"$/));
});

test.each([
  ['degrades', '/parameters', 'output'],
  ['drops', '/parameters', 'setpoint'],
  ['drops', '/alarm-limits', 'low'],
])('fails on an entry that the app %s: %s with an invalid %s', async (_effect, path, field) => {
  const [tempEntry, ...otherEntries] = await fetchBody<object[]>(controller, path);
  replaceResponse(path, JSON.stringify([{ ...tempEntry, [field]: 'text' }, ...otherEntries]));

  const { lines } = await runCheck();

  expect(lines).toContain(`failed  GET ${path}: invalid at "temp.${field}"`);
});

test('reports a run’s detail separately from the list of runs', async () => {
  replaceResponse('/runs/', '{}');

  const { lines } = await runCheck();

  expect(lines.filter((line) => line.includes('/runs'))).toEqual([
    'passed  GET /runs',
    expect.stringMatching(/^failed +GET \/runs\/\{id\}/),
  ]);
});

test('fails on a log file with a different header', async () => {
  replaceResponse('/logger/files/', 'time;parameter;value\n');

  const { lines } = await runCheck();

  expect(lines).toContainEqual(expect.stringMatching(/^failed +GET \/logger\/files.*header must/));
});
