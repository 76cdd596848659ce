import type { ControllerAddress } from './controller';

function formatAuthority({ host, port }: ControllerAddress): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

export function formatBaseUrl(address: ControllerAddress): string {
  return `${address.scheme}://${formatAuthority(address)}`;
}

/** Formats an address for display; the usual scheme, HTTP, is omitted. */
export function formatAddress(address: ControllerAddress): string {
  return address.scheme === 'http' ? formatAuthority(address) : formatBaseUrl(address);
}

export function isSameAddress(first: ControllerAddress, second: ControllerAddress): boolean {
  return formatBaseUrl(first) === formatBaseUrl(second);
}
