export function getVerificationFormUrl({ config }) {
  return `${config.publicBaseUrl}/verify`;
}

/** Returns the address of the public page of a receipt or document. */
export function getVerificationUrl(context, { verificationCode }) {
  return `${getVerificationFormUrl(context)}/${verificationCode}`;
}
