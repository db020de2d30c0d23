import pino from 'pino';

// pg, nodemailer and body-parser attach row values, recipients and request bodies to their errors,
// so only these properties are logged.
function serializeError({ name, code, message, stack }) {
  return { type: name, code, message, stack };
}

export function createLogger(level, logStream) {
  return pino({ level, serializers: { err: serializeError } }, logStream);
}
