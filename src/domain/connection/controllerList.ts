import { formatDateTime } from '../timeFormat';
import { formatAddress, formatBaseUrl } from './address';
import type { Controller } from './controller';

export interface ControllerListEntry {
  key: string;
  controller: Controller;
  isDiscovered: boolean;
}

/** Lists each controller once per address. Saved ones come first, so discovery moves no row. */
export function mergeControllerLists(
  savedControllers: readonly Controller[],
  discoveredControllers: readonly Controller[],
): ControllerListEntry[] {
  const entriesByKey = new Map<string, ControllerListEntry>();
  for (const controller of savedControllers) {
    const key = getEntryKey(controller);
    entriesByKey.set(key, { key, controller, isDiscovered: false });
  }
  for (const controller of discoveredControllers) {
    const key = getEntryKey(controller);
    entriesByKey.set(key, { key, controller, ...entriesByKey.get(key), isDiscovered: true });
  }
  return [...entriesByKey.values()];
}

export function formatControllerDetails(controller: Controller, phoneTimeMs: number): string {
  const lines = [`${formatAddress(controller)} · Firmware ${controller.firmwareVersion}`];
  if (controller.savedByUser) {
    lines.push(
      `Saved · Last seen: ${formatDateTime(Date.parse(controller.lastSeenAt), phoneTimeMs)}`,
    );
  }
  return lines.join('\n');
}

/** Identifies one controller at one address. */
export function getEntryKey(controller: Controller): string {
  return `${controller.id} ${formatBaseUrl(controller)}`;
}
