// These replies refuse the sender, so they stop once the operator corrects SMTP_URL or MAIL_FROM.
const SENDER_POLICY_PATTERN = /^530\b|\b5\.7\.\d|\b(relay|sender)/i;

function isRecipientRefusal({ command, responseCode, response }) {
  return command === 'RCPT TO' && responseCode >= 500 && !SENDER_POLICY_PATTERN.test(response);
}

/**
 * A failed SMTP attempt. The server's reply often quotes the recipient, so `message`, which is
 * logged, holds only codes; `reason` has the full text, for staff.
 */
export class MailError extends Error {
  constructor(nodemailerError) {
    const { code, command, responseCode } = nodemailerError;
    super(`SMTP delivery failed: ${JSON.stringify({ code, command, responseCode })}`);
    this.name = 'MailError';
    this.reason = nodemailerError.response ?? nodemailerError.message;
    this.isPermanent = isRecipientRefusal(nodemailerError);
  }
}
