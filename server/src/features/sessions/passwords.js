import argon2 from 'argon2';
import pLimit from 'p-limit';

// OWASP's argon2id parameters for 46 MiB. glibc returns a block over 32 MiB to the system, but
// keeps a smaller one in each thread that has used it.
const ARGON2_OPTIONS = { memoryCost: 47_104, timeCost: 1, parallelism: 1 };

// Each concurrent hash would take that much memory again.
const runSerially = pLimit(1);

// Keyboards encode the same accented letter in different ways.
function normalizePassword(password) {
  return password.normalize('NFKC');
}

export function hashPassword(password) {
  return runSerially(() => argon2.hash(normalizePassword(password), ARGON2_OPTIONS));
}

/** Takes as long without a `passwordHash` as with one, so timing does not reveal an account. */
export async function matchesPassword(passwordHash, password) {
  if (passwordHash) {
    return runSerially(() => argon2.verify(passwordHash, normalizePassword(password)));
  }
  await hashPassword(password);
  return false;
}
