export const EMAIL_MAX_LENGTH = 254;

// One unquoted mailbox at a dotted domain. Commas, brackets and line breaks cannot match, so a
// valid address cannot add a recipient or a mail header.
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z][a-z\d-]+$/;

export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

export function isValidEmail(email) {
  const normalizedEmail = normalizeEmail(email);
  return normalizedEmail.length <= EMAIL_MAX_LENGTH && EMAIL_PATTERN.test(normalizedEmail);
}
