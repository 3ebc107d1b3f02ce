const LOCK_NAME = 'schemaproof-database';

/** A reload releases the lock within this time, and so does not call `onBlocked`. */
const BLOCKED_TIMEOUT_MS = 500;

/**
 * Resolves once this tab is the only one that uses the database, and holds the lock until the tab
 * closes. Each tab persists its whole in-memory database, so two would overwrite each other.
 */
export function acquireDatabaseLock(onBlocked: () => void): Promise<void> {
  const blockedTimer = setTimeout(onBlocked, BLOCKED_TIMEOUT_MS);
  return new Promise(resolve => {
    navigator.locks.request(LOCK_NAME, () => {
      clearTimeout(blockedTimer);
      resolve();
      return new Promise<never>(() => {});
    });
  });
}
