import { BRAND_NAME } from '../../brand.js';

// Anyone can have this sent to any address, so it repeats nothing that the applicant typed.
export function buildReceivedMessage({ email }) {
  return {
    to: email,
    subject: `We have your ${BRAND_NAME} application`,
    paragraphs: [
      "Thank you for applying. Our staff read every application, and we'll write to you here with their answer.",
    ],
    notes: ["If you didn't apply, you can ignore this message."],
  };
}

export function buildExistingAccountMessage({ email }) {
  return {
    to: email,
    subject: `You already have a ${BRAND_NAME} account`,
    paragraphs: [
      'Thank you for applying. This address already has an account, so there is nothing to wait for.',
      `Open the ${BRAND_NAME} app, go to Volunteer and tap Sign in.`,
    ],
  };
}

export function buildDeclinedMessage({ email, declineReason }) {
  return {
    to: email,
    subject: `About your ${BRAND_NAME} application`,
    paragraphs: [
      "Thank you for applying. We're sorry that we can't offer you a place right now.",
      declineReason,
      'You are welcome to apply again later.',
    ].filter(Boolean),
  };
}
