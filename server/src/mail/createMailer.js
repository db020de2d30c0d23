import nodemailer from 'nodemailer';
import { LOGO_PNG } from '../brand.js';
import { renderTemplate } from '../renderTemplate.js';
import { MailError } from './MailError.js';

const SMTP_CONNECTION_TIMEOUT_MS = 8000;
const SMTP_SOCKET_TIMEOUT_MS = 30_000;

/**
 * The parts of a message, in the order they appear. All values are plain text.
 *
 * @typedef {object} Message
 * @property {string} to
 * @property {string} [replyTo]
 * @property {string} subject
 * @property {string} [heading] Defaults to the subject.
 * @property {string[]} [paragraphs]
 * @property {string} [code] Shown large, for the reader to copy.
 * @property {{ label: string, value: string }[]} [details]
 * @property {{ columns: { label: string }[], rows: string[][] }} [table]
 * @property {{ label: string, url: string }} [action]
 * @property {string[]} [notes] Small print.
 * @property {string} [footer]
 * @property {{ fileName: string, contentType: string, content: Buffer }[]} [attachments]
 */

function renderText({
  heading,
  paragraphs = [],
  code,
  details = [],
  table,
  action,
  notes = [],
  footer,
}) {
  const renderRow = (cells) =>
    cells
      .flatMap((cell, index) => (cell ? `${table.columns[index].label}: ${cell}` : []))
      .join('; ');
  const blocks = [
    heading,
    ...paragraphs,
    code,
    details.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    table?.rows.map((cells) => `- ${renderRow(cells)}`).join('\n'),
    action && `${action.label}: ${action.url}`,
    ...notes,
    footer,
  ];
  return blocks.filter(Boolean).join('\n\n');
}

export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_CONNECTION_TIMEOUT_MS,
    greetingTimeout: SMTP_CONNECTION_TIMEOUT_MS,
    socketTimeout: SMTP_SOCKET_TIMEOUT_MS,
  });

  return {
    /**
     * Resolves once the SMTP server has accepted the message, or throws MailError. Call it from a
     * job.
     *
     * @param {Message} message
     */
    async sendMessage({ to, replyTo, subject, attachments = [], ...parts }) {
      const body = { heading: subject, ...parts };
      const mail = {
        from: mailFrom,
        to: { address: to },
        replyTo,
        subject,
        text: renderText(body),
        html: renderTemplate('mail/message.njk', body),
        attachments: [
          ...attachments.map(({ fileName, ...file }) => ({ ...file, filename: fileName })),
          { cid: 'logo', filename: 'logo.png', content: LOGO_PNG },
        ],
      };
      try {
        await transport.sendMail(mail);
      } catch (error) {
        throw new MailError(error);
      }
    },
  };
}
