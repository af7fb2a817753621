import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLockPort } from '../ports/hands-free';
import type { SystemPort } from '../ports/system';

const LOCK_TAG = 'cook-mode';

export function createWakeLock(system: SystemPort): WakeLockPort {
  // A browser rejects the request in a hidden tab or in battery saver mode.
  function activateLock() {
    activateKeepAwakeAsync(LOCK_TAG).catch(() => {});
  }

  return {
    acquire() {
      activateLock();
      // A browser releases the lock whenever its tab is hidden.
      const unsubscribe = system.subscribeToForeground(activateLock);
      return () => {
        unsubscribe();
        deactivateKeepAwake(LOCK_TAG).catch(() => {});
      };
    },
  };
}
