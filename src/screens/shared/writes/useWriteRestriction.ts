import { getWriteRestriction, type WriterRole } from '../../../domain/connection/writeRestriction';
import { useSessionStores } from '../storeContexts';

/** Returns why the user cannot write now, or null. The calling component must be an observer. */
export function useWriteRestriction(requiredRole: WriterRole): string | null {
  const { accountStore, connectionStore } = useSessionStores();
  return getWriteRestriction(accountStore.session.role, requiredRole, connectionStore.status);
}
