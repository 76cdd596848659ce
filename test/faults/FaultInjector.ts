import type { HttpRequestOptions, HttpService } from '../../src/services/HttpService';
import { standardTimers } from '../../src/services/standardTimers';
import { waitForDelay } from '../../src/services/waitForDelay';
import { createResponse } from '../fakes/FakeNetwork';

export const FAULT_TYPES = [
  'lostRequest',
  'delayedResponse',
  'lostResponse',
  'truncatedResponse',
  'serverErrorBeforeHandling',
  'serverErrorAfterHandling',
] as const;

export interface Fault {
  type: (typeof FAULT_TYPES)[number];
  /** Tested against the method and the path, such as `GET /status`. */
  routePattern: RegExp;
  /** How many of the next matching requests fail. */
  requestCount: number;
  /** The time until the app receives the response or the error. */
  delayMs: number;
}

/** Forwards requests to `server`, and applies the current fault to them. */
export class FaultInjector implements HttpService {
  /** Increases when a request that fails starts, and again when it ends. */
  activityCount = 0;
  private fault: Fault | null = null;
  private affectedRequestCount = 0;

  constructor(private readonly server: HttpService) {}

  setFault(fault: Fault | null) {
    this.fault = fault;
    this.affectedRequestCount = 0;
  }

  async fetch(url: string, options: HttpRequestOptions) {
    const { fault } = this;
    const route = `${options.method} ${new URL(url).pathname}`;
    if (!fault?.routePattern.test(route) || this.affectedRequestCount === fault.requestCount) {
      return this.server.fetch(url, options);
    }
    this.affectedRequestCount += 1;
    this.activityCount += 1;
    return this.fetchWithFault(url, options, fault).finally(async () => {
      await waitForDelay(standardTimers, fault.delayMs, options.signal);
      this.activityCount += 1;
    });
  }

  private async fetchWithFault(url: string, options: HttpRequestOptions, { type }: Fault) {
    if (type === 'lostRequest') {
      throw new TypeError('The connection closed before the request arrived');
    }
    if (type === 'serverErrorBeforeHandling') {
      return createResponse(503);
    }
    const response = await this.server.fetch(url, options);
    switch (type) {
      case 'delayedResponse':
        return response;
      case 'lostResponse':
        throw new TypeError('The connection closed before the response arrived');
      case 'truncatedResponse':
        return createResponse(response.status, (await response.text()).slice(0, -1));
      case 'serverErrorAfterHandling':
        return createResponse(502);
    }
  }
}
