import BellOff from '@lucide/icons/icons/bell-off';
import { useStore } from 'zustand';

import { useApp } from '../../state/use-app';
import { Banner } from '../../ui/banner';

const TEXTS_BY_PERMISSION = {
  off: {
    message: 'Timer alerts are off. Keep the app open.',
    actionLabel: 'Turn on',
  },
  'possibly-late': {
    message: 'Timers may ring late until you allow “Alarms & reminders”.',
    actionLabel: 'Allow',
  },
};

export function AlertPermissionBanner() {
  const app = useApp();
  const permission = useStore(app.stores.alerts, (state) => state.permission);
  if (permission === null || permission === 'on-time') return null;

  const { openSettings } = app.ports.alerts;
  const { message, actionLabel } = TEXTS_BY_PERMISSION[permission];
  const action = openSettings
    ? { label: actionLabel, onPress: () => void openSettings(permission) }
    : undefined;
  return <Banner icon={BellOff} message={message} action={action} />;
}
