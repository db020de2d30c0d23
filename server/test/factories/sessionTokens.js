export { createSessionToken } from '../../src/features/sessions/tokens.js';
