import argon2 from 'argon2';

// OWASP's argon2id parameters. The library's default takes 64 MB for each concurrent hash.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards encode the same accented letter in different ways.
function normalizePassword(password) {
  return password.normalize('NFKC');
}

export function hashPassword(password) {
  return argon2.hash(normalizePassword(password), ARGON2_OPTIONS);
}

/** Takes as long without a `passwordHash` as with one, so timing does not reveal an account. */
export async function matchesPassword(passwordHash, password) {
  if (passwordHash) return argon2.verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
