import type { PicturesPort } from '../ports/catalog';

/** A phone displays only local files, so there is no request to prevent. */
export function preventRevealingRequests(pictures: PicturesPort): PicturesPort {
  return pictures;
}
