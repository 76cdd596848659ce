import type { Timestamp } from '../time';

export interface ControllerAddress {
  scheme: 'http' | 'https';
  /** A host name or an IP address; IPv6 without brackets. */
  host: string;
  port: number;
}

/** What a controller reports about itself before sign-in. */
export interface ControllerInfo {
  id: string;
  name: string;
  firmwareVersion: string;
  advancedLicensed: boolean;
  userNames: string[];
}

export const ADDRESS_SOURCES = ['typed', 'discovered'] as const;

export interface SourcedAddress extends ControllerAddress {
  addressSource: (typeof ADDRESS_SOURCES)[number];
}

/** The identity of a controller is `id`; its address can change. */
export interface Controller extends SourcedAddress {
  id: string;
  name: string;
  firmwareVersion: string;
  advancedLicensed: boolean;
  /** On the phone's clock. */
  lastSeenAt: Timestamp;
  savedByUser: boolean;
}

export function createController(
  { scheme, host, port, addressSource }: SourcedAddress,
  { id, name, firmwareVersion, advancedLicensed }: ControllerInfo,
  lastSeenAt: Timestamp,
): Controller {
  return {
    id,
    name,
    scheme,
    host,
    port,
    addressSource,
    firmwareVersion,
    advancedLicensed,
    lastSeenAt,
    savedByUser: false,
  };
}
