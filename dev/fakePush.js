import { randomUUID } from 'expo-crypto';
import { createPushGateway } from '../services/pushGateway';
import { createFakeBackgroundTask } from './fakeBackgroundTask';
import { createFakeNotifications } from './fakeNotifications';

/** A PushGateway over the fake adapters that records registrations and fires test payloads. */
export function createFakePush(deviceState) {
  const gateway = createPushGateway({
    notifications: createFakeNotifications(deviceState),
    backgroundTask: createFakeBackgroundTask(deviceState),
  });
  const registeredTokens = [];

  return {
    ...gateway,
    registeredTokens,
    async register() {
      const pushToken = await gateway.register();
      registeredTokens.push(pushToken);
      return pushToken;
    },
    fireTestPayload: (overrides) =>
      gateway.deliverNotification({
        id: randomUUID(),
        kind: 'news',
        title: 'Test notification',
        body: 'It opens the news.',
        path: 'news',
        ...overrides,
      }),
  };
}
