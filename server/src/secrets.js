import { createHash, randomBytes, randomInt } from 'node:crypto';

// Crockford's base 32 omits I, L, O and U, which people misread.
const VERIFICATION_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const VERIFICATION_CODE_LENGTH = 20;

/** Returns 256 random bits as 43 URL-safe characters. */
export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** Returns the SHA-256 digest in hex. Suits random tokens; passwords need argon2. */
export function hashToken(token) {
  return createHash('sha256').update(token).digest('hex');
}

/** Returns 100 random bits that a person can type, as XXXXX-XXXXX-XXXXX-XXXXX. */
export function generateVerificationCode() {
  const characters = Array.from(
    { length: VERIFICATION_CODE_LENGTH },
    () => VERIFICATION_ALPHABET[randomInt(VERIFICATION_ALPHABET.length)],
  );
  return characters.join('').match(/.{5}/g).join('-');
}
