import type { PicturesPort } from '../ports/catalog';
import { openMmkv, USER_DATA_INSTANCE_ID } from './mmkv';

/**
 * Until the service worker controls the page, displaying a picture requests it from the host.
 * That is allowed only while no saved data can have influenced which pictures are on screen.
 */
export function preventRevealingRequests(pictures: PicturesPort): PicturesPort {
  const userData = openMmkv(USER_DATA_INSTANCE_ID);

  return {
    ...pictures,
    getSource(url) {
      const isRevealing = !navigator.serviceWorker?.controller && userData.getAllKeys().length > 0;
      return isRevealing ? null : pictures.getSource(url);
    },
  };
}
