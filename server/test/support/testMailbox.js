import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const DISCONNECT_ERROR_CODES = ['ECONNRESET', 'EPIPE'];

async function readMessage(stream, envelope) {
  const { replyTo, subject, text, html, attachments } = await simpleParser(stream);
  return {
    to: envelope.rcptTo.map(({ address }) => address).join(', '),
    replyTo: replyTo?.text,
    subject,
    text,
    html,
    attachments: attachments
      .filter((attachment) => !attachment.related)
      .map(({ filename, contentType, content }) => ({ fileName: filename, contentType, content })),
  };
}

/** Starts an SMTP server on loopback that keeps each message it accepts. */
export async function startTestMailbox() {
  let messages = [];
  let isAvailable = true;
  let recipientRefusal = null;

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, callback) {
      callback(isAvailable ? null : Object.assign(new Error('Try later'), { responseCode: 421 }));
    },
    onRcptTo({ address }, _session, callback) {
      if (!recipientRefusal) return callback();
      const { responseCode, text } = recipientRefusal;
      return callback(Object.assign(new Error(`${text}: <${address}>`), { responseCode }));
    },
    onData(stream, session, callback) {
      readMessage(stream, session.envelope).then((message) => {
        messages.push(message);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  // A sender that is stopped mid-message resets its connection, which is not a mailbox failure.
  smtpServer.on('error', (error) => {
    if (!DISCONNECT_ERROR_CODES.includes(error.code)) throw error;
  });

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    getMessages: () => messages,
    setAvailable(value) {
      isAvailable = value;
    },
    refuseRecipients(responseCode, text) {
      recipientRefusal = { responseCode, text };
    },
    reset() {
      recipientRefusal = null;
      messages = [];
      isAvailable = true;
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
