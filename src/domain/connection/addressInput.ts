import ipaddr from 'ipaddr.js';

import { type FormResult, rejectField } from '../input/formResult';
import { normalizeDigits } from '../input/normalizeDigits';
import { acceptInput, type ParseResult, rejectInput } from '../input/parseResult';
import type { ControllerAddress } from './controller';

export const DEFAULT_CONTROLLER_PORT = 8080;

const SCHEME_PORTS = { http: 80, https: 443 };
const MAX_PORT = 65535;
const MAX_INPUT_LENGTH = 300;
const URL_PATTERN = /^(?:([a-z]+):\/\/)?([^/?#]*)/;
const AUTHORITY_PATTERN = /^(?:\[(.+:.*)\]|([^:]+))(?::([^:]+))?$/;
const HOST_LABEL_PATTERN = /^[a-z0-9_]([a-z0-9_-]{0,61}[a-z0-9_])?$/;
/** URL parsers read a host that ends in a number as IPv4, including octal and hexadecimal. */
const NUMERIC_LAST_LABEL_PATTERN = /(^|\.)(\d+|0x[0-9a-f]*)$/;
const IPV6_GROUP_PATTERN = /^[0-9a-f]{0,4}$/;
const IPV4_MAPPED_PREFIX = '::ffff:';
const PRIVATE_IP_RANGES = ['loopback', 'private', 'linkLocal', 'carrierGradeNat', 'uniqueLocal'];
const PRIVATE_DOMAIN_SUFFIXES = ['.local', '.lan', '.internal', '.home.arpa'];

/** The parts of the Host field; `scheme` and `port` are null unless they were typed there. */
export interface HostInput {
  scheme: ControllerAddress['scheme'] | null;
  host: string;
  port: number | null;
}

export function parseAddressDraft(draft: {
  host: string;
  port: string;
}): FormResult<ControllerAddress> {
  const hostInput = parseHostInput(draft.host);
  if (!hostInput.isValid) {
    return rejectField('host', hostInput.message);
  }
  const address = resolveAddress(hostInput.value, draft.port);
  return address.isValid ? address : rejectField('port', address.message);
}

/** Reads a host name, an IP address, `host:port` or a URL, whose path is ignored. */
export function parseHostInput(input: string): ParseResult<HostInput> {
  if (input.trim().length > MAX_INPUT_LENGTH) {
    return rejectInput(`Use at most ${MAX_INPUT_LENGTH} characters.`);
  }
  const text = normalizeDigits(input).trim().toLowerCase();
  if (text === '') {
    return rejectInput('Enter the controller’s address.');
  }

  const [, scheme = null, authority = ''] = URL_PATTERN.exec(text) ?? [];
  if (scheme !== null && scheme !== 'http' && scheme !== 'https') {
    return rejectInput('The address can start with http:// or https:// only.');
  }
  const { host, portText } = splitAuthority(authority);
  if (!isValidHost(host)) {
    return rejectInput('This is not a valid address. Examples: 192.168.1.20, reactor-2.local');
  }
  if (portText === undefined) {
    return acceptInput({ scheme, host, port: null });
  }
  const port = parsePort(portText);
  return port.isValid ? acceptInput({ scheme, host, port: port.value }) : port;
}

/** Completes `hostInput` with the optional Port field. A failure concerns that field. */
export function resolveAddress(
  hostInput: HostInput,
  portText: string,
): ParseResult<ControllerAddress> {
  const port =
    portText.trim() === '' ? acceptInput(getImpliedPort(hostInput)) : parsePort(portText);
  if (!port.isValid) {
    return port;
  }
  if (hostInput.port !== null && hostInput.port !== port.value) {
    return rejectInput(`The host already names port ${hostInput.port}. Remove one of the two.`);
  }
  return acceptInput({ scheme: getScheme(hostInput), host: hostInput.host, port: port.value });
}

/** Returns the port that applies while the Port field is empty. */
export function getImpliedPort(hostInput: HostInput): number {
  const isDirectConnection = hostInput.scheme === null && isPrivateHost(hostInput.host);
  return (
    hostInput.port ??
    (isDirectConnection ? DEFAULT_CONTROLLER_PORT : SCHEME_PORTS[getScheme(hostInput)])
  );
}

/** Returns where a controller without HTTPS is likely to be, given the `address` that failed. */
export function convertToHttp({ host, port }: ControllerAddress): ControllerAddress {
  return {
    scheme: 'http',
    host,
    port: port === SCHEME_PORTS.https ? DEFAULT_CONTROLLER_PORT : port,
  };
}

/** Returns whether `host` can be placed in a URL without changing the URL's structure. */
export function isValidHost(host: string): boolean {
  const lowerCaseHost = host.toLowerCase();
  if (host.includes(':')) {
    return isValidIpv6Host(lowerCaseHost);
  }
  if (NUMERIC_LAST_LABEL_PATTERN.test(lowerCaseHost)) {
    return ipaddr.IPv4.isValidFourPartDecimal(host);
  }
  return lowerCaseHost.split('.').every((label) => HOST_LABEL_PATTERN.test(label));
}

/** ipaddr.js alone also accepts zones, long groups and octal parts, which URL parsers refuse. */
function isValidIpv6Host(host: string): boolean {
  if (host.startsWith(IPV4_MAPPED_PREFIX) && host.includes('.')) {
    return ipaddr.IPv4.isValidFourPartDecimal(host.slice(IPV4_MAPPED_PREFIX.length));
  }
  return (
    ipaddr.IPv6.isValid(host) && host.split(':').every((group) => IPV6_GROUP_PATTERN.test(group))
  );
}

function splitAuthority(authority: string): { host: string; portText?: string } {
  if (ipaddr.IPv6.isValid(authority)) {
    return { host: authority };
  }
  const [, bracketedHost, plainHost = '', portText] = AUTHORITY_PATTERN.exec(authority) ?? [];
  return { host: bracketedHost ?? plainHost.trim().replace(/\.$/, ''), portText };
}

function parsePort(input: string): ParseResult<number> {
  const text = normalizeDigits(input).trim();
  const port = Number(text);
  const isValid = /^\d+$/.test(text) && port >= 1 && port <= MAX_PORT;
  return isValid
    ? acceptInput(port)
    : rejectInput(`The port must be a whole number from 1 to ${MAX_PORT}.`);
}

/** A password crosses a public network unencrypted only if the user typed `http://`. */
function getScheme({ scheme, host }: HostInput): ControllerAddress['scheme'] {
  return scheme ?? (isPrivateHost(host) ? 'http' : 'https');
}

function isPrivateHost(host: string): boolean {
  if (ipaddr.isValid(host)) {
    return PRIVATE_IP_RANGES.includes(ipaddr.process(host).range());
  }
  return !host.includes('.') || PRIVATE_DOMAIN_SUFFIXES.some((suffix) => host.endsWith(suffix));
}
