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

/** The identity of a controller is `id`; its address can change. */
export interface Controller extends ControllerAddress {
  id: string;
  name: string;
  firmwareVersion: string;
  advancedLicensed: boolean;
  /** On the phone's clock. */
  lastSeenAt: Timestamp;
  savedByUser: boolean;
}

export function createController(
  { scheme, host, port }: ControllerAddress,
  { id, name, firmwareVersion, advancedLicensed }: ControllerInfo,
  lastSeenAt: Timestamp,
): Controller {
  return {
    id,
    name,
    scheme,
    host,
    port,
    firmwareVersion,
    advancedLicensed,
    lastSeenAt,
    savedByUser: false,
  };
}
