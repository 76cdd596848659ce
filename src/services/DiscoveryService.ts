/** A resolved `_bioctl._tcp` service. */
export interface ServiceRecord {
  /** The mDNS instance name, unique on one network. */
  name: string;
  /** Host names and IP addresses in order of preference; IPv6 without brackets. */
  hosts: string[];
  port: number;
}

export type ScanFailure = 'permissionDenied' | 'scanFailed';

export interface ScanListener {
  /** Can be called more than once for one service. */
  onResolve: (record: ServiceRecord) => void;
  onRemove: (serviceName: string) => void;
  onFailure: (failure: ScanFailure) => void;
}

export interface DiscoveryService {
  /** Browses for controllers until the returned function is called. */
  startScan: (listener: ScanListener) => () => void;
}
