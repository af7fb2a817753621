import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLockPort } from '../ports/hands-free';
import type { SystemPort } from '../ports/system';

export function createWakeLock(system: SystemPort): WakeLockPort {
  return {
    acquire() {
      // With a shared tag, one screen's release would also end another's lock.
      const lockTag = system.createId();

      function activateLock() {
        // A browser rejects the request in a hidden tab or in battery saver mode.
        activateKeepAwakeAsync(lockTag).catch(() => {});
      }

      activateLock();
      // A browser releases the lock whenever its tab is hidden.
      const unsubscribe = system.subscribeToForeground(activateLock);
      return () => {
        unsubscribe();
        deactivateKeepAwake(lockTag).catch(() => {});
      };
    },
  };
}
