import { promisify } from 'node:util';
import MailDev from 'maildev';

export async function startMailDev({ webPort, smtpPort }) {
  const mailDev = new MailDev({
    ip: '127.0.0.1',
    webIp: '127.0.0.1',
    web: webPort,
    smtp: smtpPort,
    silent: true,
  });
  await promisify(mailDev.listen)();
}
