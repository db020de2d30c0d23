// The fixture is what version 1 wrote on phones. Do not edit it when a store changes: migrate it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { useChatStore } from '../../stores/chatStore';
import { useClockQueueStore } from '../../stores/clockQueueStore';
import { loadPersistedStores } from '../../stores/createPersistedStore';
import { useDonorStore } from '../../stores/donorStore';
import { useEventReminderStore } from '../../stores/eventReminderStore';
import { useLastRoleStore } from '../../stores/lastRoleStore';
import { usePendingReceiptStore } from '../../stores/pendingReceiptStore';
import { usePickupDraftStore } from '../../stores/pickupDraftStore';
import { usePushStore } from '../../stores/pushStore';
import { useQuestionQuotaStore } from '../../stores/questionQuotaStore';
import { useSavedNewsletterStore } from '../../stores/savedNewsletterStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import VERSION_1_STORAGE from './fixtures/storageVersion1.json';

const server = setUpTestServer();

const STORES_BY_KEY = {
  'respruce.chat': useChatStore,
  'respruce.clockQueue': useClockQueueStore,
  'respruce.donor': useDonorStore,
  'respruce.eventReminders': useEventReminderStore,
  'respruce.lastRole': useLastRoleStore,
  'respruce.pendingReceipts': usePendingReceiptStore,
  'respruce.pickupDraft': usePickupDraftStore,
  'respruce.push': usePushStore,
  'respruce.questionQuota': useQuestionQuotaStore,
  'respruce.savedNewsletters': useSavedNewsletterStore,
  'respruce.session': useSessionStore,
  'respruce.settings': useSettingsStore,
};

function writeVersion1Storage() {
  return AsyncStorage.multiSet(
    Object.entries(VERSION_1_STORAGE).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

async function launchWithVersion1Storage(path) {
  await server.setTime('2027-01-12T16:00:00Z');
  const deviceState = { isOnline: false };
  const { device, restartApp } = await renderApp(server, { onboardingDone: false, deviceState });
  await writeVersion1Storage();
  await device.secureStore.setItem('sessionToken', 'version-1-token');
  await restartApp(path);
}

describe('data saved by version 1', () => {
  it.each(Object.entries(STORES_BY_KEY))('loads from %s', async (key, store) => {
    await writeVersion1Storage();

    await loadPersistedStores();

    expect(store.getState()).toMatchObject(VERSION_1_STORAGE[key].state);
  });

  it.each([
    ['more', 'Robin Pelletier'],
    ['receipts', 'Bayside Hardware'],
    ['ask', 'Do you take laptops?'],
    ['newsletters', 'Winter at the warehouse'],
  ])('shows offline at the path "%s"', async (path, expectedText) => {
    await launchWithVersion1Storage(path);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
