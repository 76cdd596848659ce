import { makeAutoObservable, observableShallow, runInAction } from 'mobx';

import { HttpClient } from '../../api/HttpClient';
import { fetchInfo } from '../../api/infoApi';
import { isValidHost } from '../../domain/connection/addressInput';
import {
  type Controller,
  type ControllerAddress,
  createController,
} from '../../domain/connection/controller';
import { SECOND_MS, toTimestamp } from '../../domain/time';
import { waitForDelay } from '../../domain/waitForDelay';
import type { ScanFailure, ServiceRecord } from '../../services/DiscoveryService';
import type { Services } from '../../services/Services';
import type { SavedControllerStore } from './SavedControllerStore';

const SEARCH_TIMEOUT_MS = 10 * SECOND_MS;
const IDENTIFY_RETRY_DELAY_MS = 5 * SECOND_MS;

/** The scan continues after `timedOut`, so a controller that starts later still appears. */
type ScanStatus = 'searching' | 'timedOut' | ScanFailure;

/** Finds controllers: on the local network, or at an address that the user entered. */
export class DiscoveryStore {
  scanStatus: ScanStatus = 'searching';
  private readonly recordsByName = new Map<string, ServiceRecord>();
  private readonly controllersByRecordName = new Map<string, Controller>();
  private scanAbortController = new AbortController();

  constructor(
    private readonly services: Pick<Services, 'device' | 'discovery' | 'http'>,
    private readonly savedControllerStore: SavedControllerStore,
  ) {
    makeAutoObservable<this, 'services' | 'recordsByName' | 'controllersByRecordName'>(this, {
      services: false,
      recordsByName: false,
      controllersByRecordName: observableShallow,
    });
  }

  get controllers(): Controller[] {
    return [...this.controllersByRecordName.values()];
  }

  /** Replaces a running scan and its results. */
  startScan(): void {
    this.stopScan();
    this.scanAbortController = new AbortController();
    const { signal } = this.scanAbortController;
    this.scanStatus = 'searching';
    this.recordsByName.clear();
    this.controllersByRecordName.clear();

    const timer = setTimeout(() => this.endSearch('timedOut'), SEARCH_TIMEOUT_MS);
    const stopBrowsing = this.services.discovery.startScan({
      onResolve: (record) => void this.addRecord(record, signal),
      onRemove: (recordName) => this.removeRecord(recordName),
      onFailure: (failure) => {
        clearTimeout(timer);
        this.endSearch(failure);
      },
    });
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      stopBrowsing();
    });
  }

  stopScan(): void {
    this.scanAbortController.abort();
  }

  async identifyController(address: ControllerAddress, signal?: AbortSignal): Promise<Controller> {
    const info = await fetchInfo(new HttpClient(address, this.services), signal);
    return createController(address, info, toTimestamp(Date.now()));
  }

  private async addRecord(record: ServiceRecord, signal: AbortSignal): Promise<void> {
    if (!isValidHost(record.host)) {
      return;
    }
    this.recordsByName.set(record.name, record);
    const address = { scheme: 'http', host: record.host, port: record.port } as const;
    const isRecordCurrent = (): boolean =>
      !signal.aborted && this.recordsByName.get(record.name) === record;

    // A controller that is starting up can advertise itself before it serves HTTP.
    while (isRecordCurrent()) {
      const controller = await this.identifyController(address, signal).catch(() => null);
      if (controller && isRecordCurrent()) {
        runInAction(() => {
          this.controllersByRecordName.set(record.name, controller);
          this.savedControllerStore.updateFromDiscovery(controller);
        });
        return;
      }
      await waitForDelay(IDENTIFY_RETRY_DELAY_MS, signal);
    }
  }

  private removeRecord(recordName: string): void {
    this.recordsByName.delete(recordName);
    this.controllersByRecordName.delete(recordName);
  }

  private endSearch(scanStatus: ScanStatus): void {
    this.scanStatus = scanStatus;
  }
}
