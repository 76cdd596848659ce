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
