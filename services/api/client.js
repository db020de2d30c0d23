import { create as createAxios } from 'axios';
import { useSessionStore } from '../../stores/sessionStore';
import { endSession } from '../session';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 60_000;

export const JPEG_UPLOAD_CONFIG = {
  headers: { 'Content-Type': 'image/jpeg' },
  timeout: UPLOAD_TIMEOUT_MS,
};

/**
 * Resolves to the response body and rejects with an ApiError. A request sends the current session
 * and installation tokens unless its config has `isAnonymous: true`.
 */
export const apiClient = createAxios({
  timeout: REQUEST_TIMEOUT_MS,
  // A 200 response that is not JSON, such as a Wi-Fi portal's page, must count as a failure.
  responseType: 'json',
  transitional: { silentJSONParsing: false },
});

export function configureApiClient({ apiUrl, httpAdapter }) {
  if (!apiUrl) throw new Error('API_URL must be set when the app is built; see .env.example');
  apiClient.defaults.baseURL = apiUrl;
  apiClient.defaults.adapter = httpAdapter;
}

/** Returns the headers that identify the caller, for API requests and private images. */
export function getCredentialHeaders() {
  const { token, installationToken } = useSessionStore.getState();
  return {
    'X-Installation-Token': installationToken,
    ...(token && { Authorization: `Bearer ${token}` }),
  };
}

function addCredentials(config) {
  if (!config.isAnonymous) config.headers.set(getCredentialHeaders());
  return config;
}

async function handleFailure(axiosError) {
  const error = new ApiError(axiosError);
  const { token } = useSessionStore.getState();
  const usedCurrentToken = axiosError.config?.headers.Authorization === `Bearer ${token}`;
  if (error.status === 401 && usedCurrentToken) await endSession('expired');
  throw error;
}

// Synchronous, so that a request carries the account that was signed in when it was made.
apiClient.interceptors.request.use(addCredentials, null, { synchronous: true });
apiClient.interceptors.response.use((response) => response.data, handleFailure);
