import type { Hono } from 'hono';
import { IPv4 } from 'ipaddr.js';
import * as v from 'valibot';

import type { NetworkConfig } from '../../../src/domain/settings/network';
import { RefusalError } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import { parseBody } from '../http/validation';
import { describeChanges } from '../records/describeChanges';
import { recordChange } from '../records/events';
import { DHCP_LEASE } from '../scenario/initialState';
import type { ControllerState } from '../state';

/** The smallest subnet with host addresses for both the controller and the gateway. */
const MAX_PREFIX_LENGTH = 30;

const networkConfigSchema = v.strictObject({
  mode: v.picklist(['dhcp', 'static']),
  ip: v.string(),
  mask: v.string(),
  gateway: v.string(),
  remoteEnabled: v.boolean(),
});

export function addNetworkRoutes(router: Hono, state: ControllerState): void {
  router.get('/network', requireRole(state, 'admin'), (context) => {
    return context.json(state.network);
  });

  router.put('/network', requireRole(state, 'admin'), async (context) => {
    const config = await parseBody(context.req, networkConfigSchema);
    const errorMessage = config.mode === 'static' ? findAddressError(config) : null;
    if (errorMessage !== null) {
      throw new RefusalError('INVALID_REQUEST', errorMessage);
    }
    const newConfig = config.mode === 'dhcp' ? { ...config, ...DHCP_LEASE } : config;
    const text = describeChanges('Network', state.network, newConfig, {
      mode: { label: 'IP mode' },
      ip: { label: 'address' },
      mask: {},
      gateway: {},
      remoteEnabled: { label: 'remote access' },
    });
    state.network = newConfig;
    recordChange(state, context.var.user.name, text, { minimumRole: 'admin' });
    return context.json(state.network);
  });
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
  const reservedAddress = [IPv4.networkAddressFromCIDR(cidr), IPv4.broadcastAddressFromCIDR(cidr)]
    .map(String)
    .find((address) => address === ip || address === gateway);
  if (reservedAddress !== undefined) {
    return `${reservedAddress} is the subnet's network or broadcast address.`;
  }
  if (!IPv4.parse(gateway).match(IPv4.parseCIDR(cidr))) {
    return `The gateway ${gateway} is outside the subnet.`;
  }
  return gateway === ip ? "The gateway cannot be the controller's own address." : null;
}
