import { parseServerOptions } from './parseServerOptions';

test('defaults to port 8080 on loopback', () => {
  expect(parseServerOptions([])).toEqual({ port: 8080, isLanEnabled: false });
});

test('parses --port and --lan', () => {
  expect(parseServerOptions(['--port', '9000', '--lan'])).toEqual({
    port: 9000,
    isLanEnabled: true,
  });
});

test.each(['', 'http', '0', '65536', '80.5', '0x50'])('refuses the port "%s"', (port) => {
  expect(() => parseServerOptions(['--port', port])).toThrow(
    `--port must be an integer from 1 to 65535, got "${port}"`,
  );
});

test('refuses an unknown option', () => {
  expect(() => parseServerOptions(['--host'])).toThrow("Unknown option '--host'");
});

test.each([0, 0.25, 336])('parses --run-hours %d', (runHours) => {
  expect(parseServerOptions(['--run-hours', String(runHours)]).runHours).toBe(runHours);
});

test.each(['', '-1', '336.5', '1e2', '18h'])('refuses --run-hours "%s"', (runHours) => {
  expect(() => parseServerOptions([`--run-hours=${runHours}`])).toThrow(
    `--run-hours must be a number from 0 to 336, got "${runHours}"`,
  );
});

test('parses --replay', () => {
  expect(parseServerOptions(['--replay', 'run.csv']).replayPath).toBe('run.csv');
});

test('refuses --run-hours together with --replay', () => {
  expect(() => parseServerOptions(['--run-hours', '1', '--replay', 'run.csv'])).toThrow(
    '--run-hours cannot be combined with --replay',
  );
});
