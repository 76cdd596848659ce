import { formatBaseUrl } from './address';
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

function getEntryKey(controller: Controller): string {
  return `${controller.id} ${formatBaseUrl(controller)}`;
}
