import { randomUUID } from 'expo-crypto';
import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import type { NetworkPort, SystemPort } from '../ports/system';

export function createSystem(): SystemPort {
  return {
    getNowMs: () => Date.now(),
    getRandom: () => Math.random(),
    createId: () => randomUUID(),
    async waitForPaint() {
      // A callback runs before its frame is painted, so the second one follows a paint.
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    },
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}

export function createNetwork(): NetworkPort {
  return {
    isOnline: () =>
      getNetworkStateAsync().then(
        (state) => state.isInternetReachable === true,
        () => false,
      ),
  };
}
