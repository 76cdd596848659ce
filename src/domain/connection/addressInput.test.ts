import { formatBaseUrl } from './address';
import { parseHostInput, resolveAddress } from './addressInput';

/** Returns the base URL, or the error message. */
function parseFields(hostText: string, portText = '') {
  const hostInput = parseHostInput(hostText);
  const address = hostInput.isValid ? resolveAddress(hostInput.value, portText) : hostInput;
  return address.isValid ? formatBaseUrl(address.value) : address.message;
}

test.each([
  [' 192.168.1.20 ', 'http://192.168.1.20:8080'],
  ['10.0.2.2:9000', 'http://10.0.2.2:9000'],
  ['10.0.2.2 : 9000', 'http://10.0.2.2:9000'],
  ['HTTP://Reactor-2.local:8080/info?x=1', 'http://reactor-2.local:8080'],
  ['reactor-2.local.', 'http://reactor-2.local:8080'],
  ['fd00::1', 'http://[fd00::1]:8080'],
  ['[::1]:9000', 'http://[::1]:9000'],
  ['https://10.0.0.42', 'https://10.0.0.42:443'],
  ['http://reactor.example.org', 'http://reactor.example.org:80'],
])('reads "%s" as %s', (text, expectedUrl) => {
  expect(parseFields(text)).toBe(expectedUrl);
});

test.each([
  '127.0.0.1',
  '172.16.0.1',
  '169.254.1.1',
  '100.64.0.1',
  '::ffff:10.0.0.1',
  'reactor',
  'a.lan',
  'a.internal',
  'a.home.arpa',
])('uses HTTP for the private host %s', (host) => {
  expect(parseFields(host)).toMatch(/^http:/);
});

test.each([
  '203.0.113.5',
  '2001:db8::1',
  'reactor.example.org',
  'local.example.org',
  '10.0.0.1.example.org',
])('uses HTTPS for the public host %s', (host) => {
  expect(parseFields(host)).toMatch(/^https:/);
});

test.each([
  '10.0.0',
  '10.0.0.256',
  '010.0.0.1',
  '134744072',
  '0x7f000001',
  '10,0,0,1',
  'a b',
  'user@host',
  'fe80::1%en0',
  'fd00::00001',
  '::ffff:010.0.0.1',
  '::10.0.0.1',
  'a..b',
  ':8080',
])('refuses the malformed host "%s"', (text) => {
  expect(parseFields(text)).toMatch(/^This is not a valid address/);
});

test('refuses another scheme', () => {
  expect(parseFields('ftp://10.0.0.1')).toBe(
    'The address can start with http:// or https:// only.',
  );
});

test('takes the port from the Port field', () => {
  expect(parseFields('10.0.0.1', ' 9000 ')).toBe('http://10.0.0.1:9000');
});

test.each(['0', '65536', '80.5', '0x50'])('refuses the port "%s"', (portText) => {
  expect(parseFields('10.0.0.1', portText)).toBe(
    'The port must be a whole number from 1 to 65535.',
  );
});

test('refuses two different ports', () => {
  expect(parseFields('10.0.0.1:8080', '9000')).toBe(
    'The host already names port 8080. Remove one of the two.',
  );
});
