import ipaddr from 'ipaddr.js';
import { string, type StringSchema } from 'yup';

import { combineFields, type FormResult, rejectField } from '../input/formResult';
import { normalizeDigits } from '../input/normalizeDigits';
import { validateInput } from '../input/parseResult';
import type { NetworkConfig } from './network';
import type { SettingsDescription } from './settingChange';

export const IP_MODE_LABELS: Record<NetworkConfig['mode'], string> = {
  dhcp: 'DHCP',
  static: 'Static',
};

/** A longer prefix leaves no room for both a controller and a gateway. */
const MAX_PREFIX_LENGTH = 30;
const UNASSIGNABLE_SUBNETS = ['0.0.0.0/8', '127.0.0.0/8', '224.0.0.0/3'];

type Addresses = Pick<NetworkConfig, 'ip' | 'mask' | 'gateway'>;

const formatSchema = string()
  .defined()
  .test(
    'format',
    'Enter four numbers from 0 to 255, separated by points and without leading zeros.',
    (text) => ipaddr.IPv4.isValidFourPartDecimal(text),
  );

const maskSchema = string()
  .defined()
  .test(
    'contiguous',
    'This is not a subnet mask. The usual one is 255.255.255.0.',
    (mask) => getPrefixLength(mask) > 0,
  )
  .test(
    'size',
    'This mask leaves no address for a gateway.',
    (mask) => getPrefixLength(mask) <= MAX_PREFIX_LENGTH,
  );

export function parseNetworkDraft(
  draft: NetworkConfig,
  saved: NetworkConfig,
): FormResult<NetworkConfig> {
  const { mode, remoteEnabled } = draft;
  if (mode === 'dhcp') {
    return {
      isValid: true,
      value: { mode, remoteEnabled, ip: saved.ip, mask: saved.mask, gateway: saved.gateway },
    };
  }
  const addresses = parseAddresses({
    ip: normalizeDigits(draft.ip).trim(),
    mask: normalizeDigits(draft.mask).trim(),
    gateway: normalizeDigits(draft.gateway).trim(),
  });
  return addresses.isValid
    ? { isValid: true, value: { mode, remoteEnabled, ...addresses.value } }
    : addresses;
}

export function describeNetwork({
  mode,
  ip,
  mask,
  gateway,
  remoteEnabled,
}: NetworkConfig): SettingsDescription {
  const describeAddress = (address: string): string =>
    mode === 'dhcp' ? 'Assigned by the network' : address;
  return {
    'IP mode': IP_MODE_LABELS[mode],
    Address: describeAddress(ip),
    Mask: describeAddress(mask),
    Gateway: describeAddress(gateway),
    'Remote access': remoteEnabled ? 'On' : 'Off',
  };
}

/** Each stage relies on the one before it: the format, then the mask, then the subnet. */
function parseAddresses({ ip, mask, gateway }: Addresses): FormResult<Addresses> {
  const formats = combineFields({
    ip: validateInput(formatSchema, ip),
    mask: validateInput(formatSchema, mask),
    gateway: validateInput(formatSchema, gateway),
  });
  if (!formats.isValid) {
    return formats;
  }
  const maskResult = validateInput(maskSchema, mask);
  if (!maskResult.isValid) {
    return rejectField('mask', maskResult.message);
  }
  const subnet = `${ip}/${getPrefixLength(mask)}`;
  const gatewaySchema = createHostSchema(subnet)
    .notOneOf([ip], 'The gateway cannot have the controller’s address.')
    .test('subnet', 'The gateway is outside the subnet of this address and mask.', (address) =>
      isInSubnet(address, subnet),
    );
  return combineFields({
    ip: validateInput(createHostSchema(subnet), ip),
    mask: maskResult,
    gateway: validateInput(gatewaySchema, gateway),
  });
}

function createHostSchema(subnet: string): StringSchema<string> {
  return string()
    .defined()
    .test(
      'assignable',
      'This address is reserved, and no device can use it.',
      (address) => !UNASSIGNABLE_SUBNETS.some((reserved) => isInSubnet(address, reserved)),
    )
    .test(
      'network',
      'This is the subnet’s network address.',
      (address) => address !== ipaddr.IPv4.networkAddressFromCIDR(subnet).toString(),
    )
    .test(
      'broadcast',
      'This is the subnet’s broadcast address.',
      (address) => address !== ipaddr.IPv4.broadcastAddressFromCIDR(subnet).toString(),
    );
}

/** Returns 0 for a mask whose bits are not contiguous. */
function getPrefixLength(mask: string): number {
  return ipaddr.IPv4.parse(mask).prefixLengthFromSubnetMask() ?? 0;
}

function isInSubnet(address: string, subnet: string): boolean {
  return ipaddr.IPv4.parse(address).match(ipaddr.IPv4.parseCIDR(subnet));
}
