import { getWriteRestriction } from '../../../domain/connection/writeRestriction';
import type { Action } from '../../../domain/users/permissions';
import { useSessionStores } from '../storeContexts';

/**
 * Returns whether the user's role forbids a write. Only this disables a text field, because an
 * outage would otherwise take its focus while the user types.
 */
export function useIsReadOnly(action: Action): boolean {
  return !useSessionStores().accountStore.isPermitted(action);
}

/** Returns why the user cannot write now, or null. The calling component must be an observer. */
export function useWriteRestriction(action: Action): string | null {
  const { accountStore, connectionStore } = useSessionStores();
  return getWriteRestriction(accountStore.session.role, action, connectionStore.status);
}
