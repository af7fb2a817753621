import type { AppContext } from './app-context';

export function getTimestamp(app: AppContext): string {
  return new Date(app.ports.system.getNowMs()).toISOString();
}
