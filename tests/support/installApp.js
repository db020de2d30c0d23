import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from '../../app/initializeApp';
import { createFakeDevice } from '../../dev/createFakeDevice';
import { startSession } from '../../services/session';
import { sendHttpRequest } from './network';

/** Starts the app's services on empty storage, without React, and returns the fake device. */
export async function installApp(server, { session, deviceState, adapters }) {
  const device = {
    ...createFakeDevice({
      apiUrl: server.url,
      httpAdapter: sendHttpRequest,
      initialState: { locationPermission: 'granted', ...deviceState },
    }),
    ...adapters,
  };

  await AsyncStorage.clear();
  await initializeApp(device);
  if (session) await startSession(session);
  return device;
}
