import { formatAttentionMessages } from '../../domain/timers/format-timer-status';
import { useTimers } from '../../state/timers/use-timers';
import { Announcement } from '../../ui/announcement';

export function TimerAnnouncer() {
  return <Announcement message={formatAttentionMessages(useTimers()).join(' ')} />;
}
