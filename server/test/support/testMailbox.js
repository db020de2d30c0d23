import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that keeps each message it accepts. */
export async function startTestMailbox() {
  let messages = [];
  let isAvailable = true;

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, callback) {
      callback(isAvailable ? null : Object.assign(new Error('Try later'), { responseCode: 421 }));
    },
    async onData(stream, session, callback) {
      const { subject, text, html, attachments } = await simpleParser(stream);
      messages.push({
        to: session.envelope.rcptTo.map(({ address }) => address).join(', '),
        subject,
        text,
        html,
        attachments: attachments
          .filter((attachment) => !attachment.related)
          .map(({ filename, contentType, content }) => ({
            fileName: filename,
            contentType,
            content,
          })),
      });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  // A sender that is stopped mid-message resets its connection, which is not a mailbox failure.
  smtpServer.on('error', (error) => {
    if (error.code !== 'ECONNRESET') throw error;
  });

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    getMessages: () => messages,
    setAvailable(value) {
      isAvailable = value;
    },
    reset() {
      messages = [];
      isAvailable = true;
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
