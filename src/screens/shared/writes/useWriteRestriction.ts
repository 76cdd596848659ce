import { getWriteRestriction, type WriterRole } from '../../../domain/connection/writeRestriction';
import { useSessionStores } from '../storeContexts';

/**
 * Returns whether the user's role forbids a write. Only this disables a text field, because an
 * outage would otherwise take its focus while the user types.
 */
export function useIsReadOnly(requiredRole: WriterRole): boolean {
  return !useSessionStores().accountStore.hasRole(requiredRole);
}

/** Returns why the user cannot write now, or null. The calling component must be an observer. */
export function useWriteRestriction(requiredRole: WriterRole): string | null {
  const { accountStore, connectionStore } = useSessionStores();
  return getWriteRestriction(accountStore.session.role, requiredRole, connectionStore.status);
}
