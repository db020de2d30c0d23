import { NavigationContainerRefContext, useLinkBuilder } from '@react-navigation/native';
import { use, useCallback } from 'react';
import { useMarkNotificationsRead } from './useNotifications';

function buildNavigationAction(buildAction, path) {
  try {
    return buildAction(`/${path}`);
  } catch {
    // buildAction throws for an unknown path, which a newer server can send.
    return buildAction('/notifications');
  }
}

/** Returns a function that opens the deep link `path`, and marks `notificationId` as read. */
export function useOpenNotification() {
  const rootNavigation = use(NavigationContainerRefContext);
  const { buildAction } = useLinkBuilder();
  const { mutate: markRead } = useMarkNotificationsRead();

  return useCallback(
    (path, notificationId) => {
      rootNavigation.dispatch(buildNavigationAction(buildAction, path));
      if (notificationId) markRead([notificationId]);
    },
    [buildAction, markRead, rootNavigation],
  );
}
