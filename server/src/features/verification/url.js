/** Returns the address of the public page of a receipt or document. */
export function getVerificationUrl({ config }, { verificationCode }) {
  return `${config.publicBaseUrl}/verify/${verificationCode}`;
}
