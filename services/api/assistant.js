import { redactPersonalData, roundPosition } from '@respruce/rules';
import { apiClient } from './client';

/**
 * Sends no token, no personal data from `question`, and only a rounded `position`.
 *
 * @returns {Promise<import('./schema').components['schemas']['AssistantAnswer']>}
 */
export function askAssistant({ question, position, deviceId }) {
  return apiClient.post(
    '/assistant',
    { question: redactPersonalData(question), ...(position && roundPosition(position)) },
    { isAnonymous: true, headers: { 'X-Device-Id': deviceId } },
  );
}
