import * as fc from 'fast-check';
import ipaddr from 'ipaddr.js';

import { formatBaseUrl } from './address';
import { parseHostInput, resolveAddress } from './addressInput';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const NAME_FRAGMENTS = ['http://', 'https://', 'reactor', '.local', '8080'];
const IP_FRAGMENTS = ['10.0.0.1', '010.0.0.1', '0x7f.0.0.1', '::', '::ffff:', 'fd00', '00000'];
const CHARACTERS = '01ax.:[]/\\@%#?-_ ü';

const addressLikeTextArbitrary = fc.string({
  unit: fc.constantFrom(...NAME_FRAGMENTS, ...IP_FRAGMENTS, ...CHARACTERS),
  maxLength: 5,
});
const portArbitrary = fc.integer({ min: 1, max: 65535 });
const hexadecimalIpv6Arbitrary = fc.ipV6().filter((host) => !host.includes('.'));
const hostArbitrary = fc.oneof(fc.ipV4(), hexadecimalIpv6Arbitrary, fc.domain());

function parseAddress(text: string) {
  const hostInput = parseHostInput(text);
  return hostInput.isValid ? resolveAddress(hostInput.value, '') : hostInput;
}

/** An IPv6 address has several spellings. */
function normalizeHost(host: string) {
  return host.includes(':') ? ipaddr.parse(host.replace(/[[\]]/g, '')).toString() : host;
}

test('parses any text without throwing', () => {
  fc.assert(
    fc.property(fc.oneof(addressLikeTextArbitrary, fc.string({ unit: 'binary' })), (text) => {
      expect(() => parseAddress(text)).not.toThrow();
    }),
  );
});

test('reads back every base URL', () => {
  const addressArbitrary = fc.record({
    scheme: fc.constantFrom('http', 'https'),
    host: hostArbitrary,
    port: portArbitrary,
  });

  fc.assert(
    fc.property(addressArbitrary, (address) => {
      expect(parseAddress(formatBaseUrl(address))).toEqual({ isValid: true, value: address });
    }),
  );
});

test('ignores case and surrounding spaces', () => {
  fc.assert(
    fc.property(hostArbitrary, (host) => {
      expect(parseAddress(` ${host.toUpperCase()}\n`)).toEqual(parseAddress(host));
    }),
  );
});

test('accepts only hosts that a URL parser reads as the same host', () => {
  fc.assert(
    fc.property(addressLikeTextArbitrary, (text) => {
      const address = parseAddress(text);

      fc.pre(address.isValid);
      const { hostname } = new URL(formatBaseUrl(address.value));
      expect(normalizeHost(hostname)).toBe(normalizeHost(address.value.host));
    }),
  );
});

test('uses HTTP for exactly the private IPv4 addresses', () => {
  const privatePattern =
    /^(10|127|192\.168|169\.254|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\./;
  const octetsArbitrary = fc.tuple(
    fc.constantFrom(9, 10, 11, 100, 127, 169, 172, 192),
    fc.constantFrom(0, 15, 16, 31, 32, 63, 64, 127, 128, 168, 254),
    fc.nat(255),
    fc.nat(255),
  );

  fc.assert(
    fc.property(octetsArbitrary, (octets) => {
      const host = octets.join('.');

      const scheme = privatePattern.test(host) ? 'http' : 'https';
      expect(parseAddress(host)).toMatchObject({ value: { scheme } });
    }),
  );
});

test('uses HTTPS for every name in a public domain', () => {
  const prefixArbitrary = fc.oneof(fc.ipV4(), fc.domain(), fc.constantFrom('a.local', 'a.lan'));

  fc.assert(
    fc.property(prefixArbitrary, (prefix) => {
      expect(parseAddress(`${prefix}.example.org`)).toMatchObject({ value: { scheme: 'https' } });
    }),
  );
});
