import type { HonoRequest } from 'hono';
import { IPv4 } from 'ipaddr.js';
import { boolean, object, string } from 'yup';

import type { NetworkConfig } from '../../../src/domain/settings/network';
import { parseBody } from './parseBody';
import { RefusalError } from './RefusalError';

/** The smallest subnet with host addresses for both the controller and the gateway. */
const MAX_PREFIX_LENGTH = 30;

const networkConfigSchema = object({
  mode: string<NetworkConfig['mode']>().oneOf(['dhcp', 'static']).required(),
  ip: string().defined(),
  mask: string().defined(),
  gateway: string().defined(),
  remoteEnabled: boolean().required(),
});

/** Returns the configuration in the request's body. Addresses are validated in static mode only. */
export async function parseNetworkConfig(request: HonoRequest): Promise<NetworkConfig> {
  const config = await parseBody(request, networkConfigSchema);
  const errorMessage = config.mode === 'static' ? findAddressError(config) : null;
  if (errorMessage !== null) {
    throw new RefusalError('INVALID_REQUEST', errorMessage);
  }
  return config;
}

function findAddressError({ ip, mask, gateway }: NetworkConfig): string | null {
  const malformedAddress = [ip, mask, gateway].find((text) => !IPv4.isValidFourPartDecimal(text));
  if (malformedAddress !== undefined) {
    return `"${malformedAddress}" is not an IPv4 address.`;
  }
  const prefixLength = IPv4.parse(mask).prefixLengthFromSubnetMask();
  if (prefixLength === null || prefixLength === 0 || prefixLength > MAX_PREFIX_LENGTH) {
    return `${mask} is not a usable subnet mask.`;
  }
  const cidr = `${ip}/${prefixLength}`;
  const reservedAddress = [ip, gateway].find((address) => isReservedAddress(address, cidr));
  if (reservedAddress !== undefined) {
    return `${reservedAddress} is the subnet's network or broadcast address.`;
  }
  if (!IPv4.parse(gateway).match(IPv4.parseCIDR(cidr))) {
    return `The gateway ${gateway} is outside the subnet.`;
  }
  return gateway === ip ? "The gateway cannot be the controller's own address." : null;
}

function isReservedAddress(address: string, cidr: string): boolean {
  return (
    address === IPv4.networkAddressFromCIDR(cidr).toString() ||
    address === IPv4.broadcastAddressFromCIDR(cidr).toString()
  );
}
