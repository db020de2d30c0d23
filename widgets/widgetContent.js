import { formatInstant, formatMinutes } from '@respruce/rules';

function getStatusText({ openShift, accountStatus }) {
  if (openShift) {
    const startTime = formatInstant(openShift.clockIn, 'h:mm a');
    return { title: 'On shift', message: `Since ${startTime}\n${openShift.role}` };
  }
  return accountStatus === 'closed'
    ? { title: 'Inactive', message: 'Contact our staff to reopen your account.' }
    : { title: 'Off shift', message: 'Tap to open the time clock.' };
}

function getSyncNotice({ queuedActions, isOffline }) {
  if (queuedActions.length > 0) return 'Waiting to sync';
  return isOffline ? 'Offline' : null;
}

/** Returns the widget's text as `{ title, message, notice?, totals? }`. */
export function getWidgetContent(session) {
  if (!session) return { title: 'Your hours', message: 'Sign in to see this week and this month.' };
  if (!session.snapshot) {
    return session.isOffline
      ? { title: 'Offline', message: 'Connect to see your hours.' }
      : { title: 'Your hours', message: 'Loading this week and this month…' };
  }

  const { summary } = session.snapshot;
  return {
    ...getStatusText(summary),
    notice: getSyncNotice(session),
    totals: [
      { label: 'This week', value: formatMinutes(summary.week.netMinutes) },
      { label: 'This month', value: formatMinutes(summary.month.netMinutes) },
    ],
  };
}
