/** A failed request. It holds no request headers, so it is safe to log or persist. */
export class ApiError extends Error {
  constructor({ response, message }) {
    const problem = typeof response?.data?.code === 'string' ? response.data : null;
    super(problem?.detail ?? message);
    this.name = 'ApiError';
    /** @type {import('./schema').components['schemas']['Problem'] | null} */
    this.problem = problem;
    // A response without a problem body comes from a proxy or a Wi-Fi portal, not from the server.
    this.code = problem?.code ?? 'network_error';
    this.status = problem?.status ?? null;
  }
}

/** Returns whether the server refused the request itself, so that repeating it cannot succeed. */
export function isPermanentFailure({ status }) {
  return status >= 400 && status < 500 && status !== 401 && status !== 429;
}
