import type {
  DiscoveryService,
  ScanFailure,
  ScanListener,
  ServiceRecord,
} from '../../src/services/DiscoveryService';

export class FakeDiscovery implements DiscoveryService {
  /** What the next scan finds. */
  records: ServiceRecord[] = [];
  failure: ScanFailure | null = null;
  /** Null while no scan runs. */
  listener: ScanListener | null = null;

  startScan(listener: ScanListener) {
    this.listener = listener;
    if (this.failure) {
      listener.onFailure(this.failure);
    } else {
      this.records.forEach((record) => listener.onResolve(record));
    }
    return () => {
      this.listener = null;
    };
  }
}
