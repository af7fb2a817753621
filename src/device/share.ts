import { Share } from 'react-native';

import type { SharePort } from '../ports/share';

export function createShare(): SharePort {
  return {
    shareText: (message) =>
      Share.share({ message }).then(
        ({ action }) => (action === Share.dismissedAction ? 'cancelled' : 'shared'),
        () => 'failed',
      ),
  };
}
