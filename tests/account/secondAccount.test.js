import AsyncStorage from '@react-native-async-storage/async-storage';
import { HOUR_MS } from '@respruce/rules';
import { screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../services/queryCache';
import { addQuestion } from '../../stores/chatStore';
import { useDonorStore } from '../../stores/donorStore';
import { useLastRoleStore } from '../../stores/lastRoleStore';
import { addDraftPhotos, updateDraft } from '../../stores/pickupDraftStore';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { pressButton } from '../support/userActions';
import { deleteAccount, PASSWORD, signOut, submitPassword } from './accountActions';

const PRIVATE_TEXTS = {
  displayName: 'Maya Levesque',
  email: 'maya@example.org',
  receiptSite: 'First account receipt',
  pickup: 'First account pickup',
  equipmentPurpose: 'First account equipment',
  notification: 'First account notification',
  shiftRole: 'First account shift',
  correction: 'First account correction',
  question: 'First account question',
  pickupDraft: 'First account draft',
  donorName: 'First account donor',
};

// Opening these screens fills the phone's caches.
const EXPECTED_TEXTS_BY_PATH = {
  receipts: PRIVATE_TEXTS.receiptSite,
  pickups: PRIVATE_TEXTS.pickup,
  'equipment-requests': 'Harborview Middle School',
  notifications: PRIVATE_TEXTS.notification,
  corrections: PRIVATE_TEXTS.correction,
  volunteer: PRIVATE_TEXTS.shiftRole,
};

const server = setUpTestServer();

async function createFirstAccount() {
  const { displayName, email, ...texts } = PRIVATE_TEXTS;
  await server.call('completeOrganization');
  const { id: userId } = await server.call('createUserWithPhoto', { displayName, email });
  const clockIn = new Date(Date.now() - HOUR_MS);
  await server.call('createReceipt', { email, site: { name: texts.receiptSite, address: 'Bath' } });
  await server.call('createPickup', { userId, description: texts.pickup });
  await server.call('createEquipmentRequest', { userId, purpose: texts.equipmentPurpose });
  await server.call('createNotification', { userId, title: texts.notification });
  await server.call('createShift', userId, { clockIn, role: texts.shiftRole });
  await server.call('createCorrectionRequest', userId, { reason: texts.correction });
  return server.call('createApiSession', userId);
}

async function fillPhoneWithPrivateData(session) {
  const deviceState = { notificationPermission: 'granted' };
  const app = await renderApp(server, { session, deviceState });
  for (const [path, expectedText] of Object.entries(EXPECTED_TEXTS_BY_PATH)) {
    await app.restartApp(path);
    await screen.findAllByText(expectedText, { exact: false });
  }
  addQuestion(PRIVATE_TEXTS.question);
  await useDonorStore.setState({ donorName: PRIVATE_TEXTS.donorName });
  await useLastRoleStore.setState({ lastRole: PRIVATE_TEXTS.shiftRole });
  await updateDraft({ values: { description: PRIVATE_TEXTS.pickupDraft } });
  const [photoFileName] = await app.device.photos.pickFromGallery();
  await addDraftPhotos([photoFileName]);
  await app.restartApp('more');
  return { ...app, photoFileName };
}

/** Returns those of `values` that are in the phone's storage, caches, notifications or widgets. */
async function findValuesOnPhone(device, values) {
  const queries = queryClient.getQueryCache().getAll();
  const phoneContents = JSON.stringify([
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    queries.map((query) => query.state.data),
    await device.notifications.listScheduled(),
    await device.notifications.listPresented(),
    await device.photos.listFileNames(),
    device.shiftSurfaces.getSession(),
  ]);
  return values.filter((value) => phoneContents.includes(value));
}

describe('a second account on the same phone', () => {
  it.each([
    ['signs out', signOut],
    ['is deleted', deleteAccount],
  ])('finds nothing of the first after that one %s', async (_description, endFirstSession) => {
    const session = await createFirstAccount();
    const secondUser = await server.call('createUser', { password: PASSWORD });
    const { device, photoFileName } = await fillPhoneWithPrivateData(session);
    const { id, badgeCode, photoUrl } = session.user;
    const privateValues = [
      ...Object.values(PRIVATE_TEXTS),
      id,
      badgeCode,
      photoUrl,
      session.token,
      photoFileName,
    ];
    expect(await findValuesOnPhone(device, privateValues)).toEqual(privateValues);

    await pressButton(/^Maya Levesque/);
    await endFirstSession();
    await pressButton('Sign in');
    await submitPassword(secondUser.email);
    await screen.findByText(secondUser.displayName);

    await waitFor(async () => expect(await findValuesOnPhone(device, privateValues)).toEqual([]));
    await pressButton(/^My pickups/);
    expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
  });
});
