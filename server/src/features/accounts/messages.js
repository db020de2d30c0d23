import { USER_ROLE_LABELS } from '@respruce/rules';
import { BRAND_NAME } from '../../brand.js';

function buildAccountMessage(user, { paragraphs, ...parts }) {
  return { to: user.email, paragraphs: [`Hello ${user.displayName},`, ...paragraphs], ...parts };
}

function buildProfileParts({ config }, user) {
  return {
    details: [
      { label: 'Name', value: user.displayName },
      { label: 'E-mail', value: user.email },
      { label: 'Role', value: USER_ROLE_LABELS[user.role] },
    ],
    ...(user.role === 'staff' && {
      action: { label: 'Open the staff site', url: `${config.publicBaseUrl}/admin` },
    }),
  };
}

export function buildWelcomeMessage(context, user) {
  return buildAccountMessage(user, {
    subject: `Welcome to ${BRAND_NAME}`,
    paragraphs: [
      'Your account and badge are ready.',
      `Open the ${BRAND_NAME} app, go to Volunteer and tap Sign in. Enter this e-mail address and we'll send you a code. You don't need a password.`,
    ],
    ...buildProfileParts(context, user),
  });
}

export function buildProfileChangedMessage(context, user) {
  return buildAccountMessage(user, {
    subject: `Your ${BRAND_NAME} account was updated`,
    paragraphs: [
      "Our staff updated your account. If your badge is in your phone's wallet, add it again to show the new details.",
    ],
    ...buildProfileParts(context, user),
  });
}

/** Goes to `previousEmail` as well, so that a change that nobody asked for is noticed. */
export function buildEmailChangedMessages(user, previousEmail) {
  const message = buildAccountMessage(user, {
    subject: `Your ${BRAND_NAME} e-mail address was changed`,
    paragraphs: [
      'Our staff moved your account to a new e-mail address and signed it out everywhere.',
      "Sign in with the new address and we'll send a code there. If you didn't ask for this, please tell our staff.",
    ],
  });
  return [message, { ...message, to: previousEmail }];
}

export function buildClosedMessage(user) {
  return buildAccountMessage(user, {
    subject: `Your ${BRAND_NAME} account is closed`,
    paragraphs: [
      'Our staff closed your account. Your badge is inactive and you can no longer clock in.',
      'You can still sign in to see your shift history. If this is a surprise, please get in touch with us.',
    ],
  });
}

export function buildReopenedMessage(user) {
  return buildAccountMessage(user, {
    subject: `Your ${BRAND_NAME} account is active again`,
    paragraphs: ['Welcome back. Your badge works again, and you can clock in at the warehouse.'],
  });
}

export function buildBadgeReplacedMessage(user) {
  return buildAccountMessage(user, {
    subject: `You have a new ${BRAND_NAME} badge`,
    paragraphs: [
      'Our staff replaced your badge, and the old code no longer works.',
      "Open the app while you have a connection to get the new one. If the old badge is in your phone's wallet, tap Add to wallet again.",
    ],
  });
}

export function buildPasswordChangedMessage(user) {
  return buildAccountMessage(user, {
    subject: `Your ${BRAND_NAME} password was changed`,
    paragraphs: ['Your account has a new password, and your other devices were signed out.'],
    notes: [
      "If this wasn't you, sign in with an e-mail code, set a new password and tell our staff.",
    ],
  });
}
