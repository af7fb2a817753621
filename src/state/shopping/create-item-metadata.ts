import type { CreateItemMetadata } from '../../domain/shopping/shopping-item';
import type { AppContext } from '../app-context';
import { getTimestamp } from '../get-timestamp';

export function createItemMetadata(app: AppContext): ReturnType<CreateItemMetadata> {
  return { id: app.ports.system.createId(), createdAt: getTimestamp(app) };
}
