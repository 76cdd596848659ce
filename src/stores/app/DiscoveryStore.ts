import { compareStructural, makeAutoObservable, runInAction } from 'mobx';

import { HttpClient } from '../../api/HttpClient';
import { fetchInfo } from '../../api/infoApi';
import { formatBaseUrl, isSameAddress } from '../../domain/connection/address';
import { isValidHost } from '../../domain/connection/addressInput';
import {
  type Controller,
  createController,
  type SourcedAddress,
} from '../../domain/connection/controller';
import { SECOND_MS, toTimestamp } from '../../domain/time';
import type { ScanFailure, ServiceRecord } from '../../services/DiscoveryService';
import type { Services } from '../../services/Services';
import { waitForDelay } from '../../services/waitForDelay';
import type { SavedControllerStore } from './SavedControllerStore';

const SEARCH_TIMEOUT_MS = 10 * SECOND_MS;
const IDENTIFY_RETRY_DELAY_MS = 5 * SECOND_MS;
/** Lets a preferred address win without waiting for the timeout of an unreachable one. */
const ADDRESS_STAGGER_MS = 250;
/** A longer list is updated in batches, because one update per controller takes quadratic time. */
const MAX_UNBATCHED_COUNT = 8;
const BATCH_DELAY_MS = 250;

/** The scan continues after `timedOut`, so a controller that starts later still appears. */
type ScanStatus = 'searching' | 'timedOut' | ScanFailure;

/** Finds controllers: on the local network, or at an address that the user entered. */
export class DiscoveryStore {
  scanStatus: ScanStatus = 'searching';
  controllers: readonly Controller[] = [];
  /** A candidate is the addresses of one advertised service, or one known address. */
  private readonly candidatesByName = new Map<string, SourcedAddress[]>();
  private readonly controllersByName = new Map<string, Controller>();
  private scanAbortController = new AbortController();
  private isBatchPending = false;

  constructor(
    private readonly services: Pick<Services, 'device' | 'discovery' | 'http' | 'timers'>,
    private readonly savedControllerStore: SavedControllerStore,
  ) {
    makeAutoObservable(this, {}, { deep: false });
  }

  /** Replaces a running scan and its results. Returns a function that stops the new scan. */
  startScan(knownAddresses: readonly SourcedAddress[]): () => void {
    const abortController = new AbortController();
    const { signal } = abortController;
    this.scanAbortController.abort();
    this.scanAbortController = abortController;
    this.scanStatus = 'searching';
    this.controllers = [];
    this.candidatesByName.clear();
    this.controllersByName.clear();

    const cancelTimeout = this.services.timers.startTimer(
      () => this.endSearch('timedOut'),
      SEARCH_TIMEOUT_MS,
    );
    const stopBrowsing = this.services.discovery.startScan({
      onResolve: (record) => void this.addCandidate(record.name, listAddresses(record), signal),
      onRemove: (name) => this.removeCandidate(name, signal),
      onFailure: (failure) => {
        cancelTimeout();
        this.endSearch(failure);
      },
    });
    signal.addEventListener('abort', () => {
      cancelTimeout();
      stopBrowsing();
    });
    for (const address of knownAddresses) {
      void this.addCandidate(formatBaseUrl(address), [address], signal);
    }
    return () => abortController.abort();
  }

  /** Returns undefined while `controller` responds at its own address, since a move would not help. */
  findAtOtherAddress(controller: Controller): Controller | undefined {
    const matches = this.controllers.filter(({ id }) => id === controller.id);
    return matches.some((match) => isSameAddress(match, controller)) ? undefined : matches[0];
  }

  async identifyController(address: SourcedAddress, signal?: AbortSignal): Promise<Controller> {
    const info = await fetchInfo(new HttpClient(address, this.services), signal);
    return createController(address, info, toTimestamp(Date.now()));
  }

  private async addCandidate(
    name: string,
    addresses: SourcedAddress[],
    signal: AbortSignal,
  ): Promise<void> {
    if (compareStructural(this.candidatesByName.get(name), addresses)) {
      return;
    }
    this.candidatesByName.set(name, addresses);
    const isCandidateCurrent = (): boolean =>
      !signal.aborted && this.candidatesByName.get(name) === addresses;

    // A controller that is starting up can advertise itself before it serves HTTP.
    while (isCandidateCurrent()) {
      const controller = await this.identifyAtAnyAddress(addresses, signal).catch(() => null);
      if (controller && isCandidateCurrent()) {
        this.controllersByName.set(name, controller);
        this.savedControllerStore.updateController(controller);
        await this.publishControllers(signal);
        return;
      }
      await waitForDelay(this.services.timers, IDENTIFY_RETRY_DELAY_MS, signal);
    }
  }

  private identifyAtAnyAddress(
    addresses: readonly SourcedAddress[],
    scanSignal: AbortSignal,
  ): Promise<Controller> {
    const abortController = new AbortController();
    const signal = AbortSignal.any([scanSignal, abortController.signal]);
    const identifications = addresses.map(async (address, index) => {
      if (index > 0) {
        await waitForDelay(this.services.timers, index * ADDRESS_STAGGER_MS, signal);
      }
      return this.identifyController(address, signal);
    });
    return Promise.any(identifications).finally(() => abortController.abort());
  }

  private removeCandidate(name: string, signal: AbortSignal): void {
    this.candidatesByName.delete(name);
    this.controllersByName.delete(name);
    void this.publishControllers(signal);
  }

  private async publishControllers(signal: AbortSignal): Promise<void> {
    if (this.isBatchPending) {
      return;
    }
    if (this.controllersByName.size > MAX_UNBATCHED_COUNT) {
      this.isBatchPending = true;
      await waitForDelay(this.services.timers, BATCH_DELAY_MS, signal);
    }
    runInAction(() => {
      this.isBatchPending = false;
      this.controllers = [...this.controllersByName.values()];
    });
  }

  private endSearch(scanStatus: ScanStatus): void {
    this.scanStatus = scanStatus;
  }
}

function listAddresses({ hosts, port }: ServiceRecord): SourcedAddress[] {
  return hosts
    .filter(isValidHost)
    .map((host) => ({ scheme: 'http', host, port, addressSource: 'discovered' }));
}
