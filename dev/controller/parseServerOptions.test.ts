import { parseServerOptions } from './parseServerOptions';

test.each([
  [[], { port: 8080, isLanEnabled: false }],
  [['--port', '9000', '--lan'], { port: 9000, isLanEnabled: true }],
  [['--run-hours', '0.25'], { runHours: 0.25 }],
  [['--replay', 'run.csv'], { replayPath: 'run.csv' }],
])('parses %j', (args, expectedOptions) => {
  expect(parseServerOptions(args)).toMatchObject(expectedOptions);
});

test.each([
  [['--port', '65536'], '--port must be an integer from 1 to 65535, got "65536"'],
  [['--run-hours', '18h'], '--run-hours must be a number from 0 to 336, got "18h"'],
  [['--run-hours', '1', '--replay', 'run.csv'], '--run-hours cannot be combined with --replay'],
])('refuses %j', (args, expectedMessage) => {
  expect(() => parseServerOptions(args)).toThrow(expectedMessage);
});
