import type { AppContext, Toast } from './app-context';

export function showToast(app: AppContext, message: string, action?: Toast['action']): void {
  app.stores.toast.setState({ current: { message, action } });
}

export function showUndoToast(app: AppContext, message: string, onUndo: () => void): void {
  showToast(app, message, { label: 'Undo', onPress: onUndo });
}
