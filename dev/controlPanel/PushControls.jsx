import { useStore } from 'zustand';
import ControlGroup from './ControlGroup';

const NOTIFICATION_LISTS = {
  presentedNotifications: 'Shown notifications (tap to open)',
  scheduledNotifications: 'Scheduled reminders (tap to open)',
};

export default function PushControls({ device }) {
  const deviceState = useStore(device.state);
  const filledLists = Object.entries(NOTIFICATION_LISTS).filter(
    ([stateKey]) => deviceState[stateKey]?.length > 0,
  );

  return (
    <>
      <ControlGroup
        title="Push"
        actions={[
          { label: 'Send a test push', onPress: () => device.push.fireTestPayload() },
          {
            label: 'Run the background task',
            onPress: () => device.backgroundTask.run().catch(console.warn),
          },
        ]}
      />
      {filledLists.map(([stateKey, title]) => (
        <ControlGroup
          key={stateKey}
          title={title}
          actions={deviceState[stateKey].map((notification, index) => ({
            label: `${index + 1}. ${notification.title}`,
            onPress: () => device.state.setState({ tappedNotification: notification }),
          }))}
        />
      ))}
    </>
  );
}
