import { getWriteRestriction, type WriterRole } from '../../domain/writeRestriction';
import { useSessionStores } from './storeContexts';

/** Returns why the user cannot write now, or null. The calling component must be an observer. */
export function useWriteRestriction(requiredRole: WriterRole): string | null {
  const { session, connectionStore } = useSessionStores();
  return getWriteRestriction(session.role, requiredRole, connectionStore.status);
}
