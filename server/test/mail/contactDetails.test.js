import { describe, expect, it } from 'vitest';
import { deliverMessage } from '../../src/mail/deliverMessage.js';
import { completeOrganization } from '../factories/organization.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const CONTACT = { email: 'office@example.org', phone: '(207) 555-0100' };
const server = setUpTestServer();

async function receiveMessage() {
  await deliverMessage(server, { to: 'robin@example.org', subject: 'Welcome' });
  return server.mailbox.getMessages()[0];
}

describe('a message', () => {
  it.each(['text', 'html'])("has the organization's contact details in its %s", async (format) => {
    await completeOrganization(server, CONTACT);

    expect((await receiveMessage())[format]).toContain('office@example.org or (207) 555-0100');
  });

  it('directs replies to the organization', async () => {
    await completeOrganization(server, CONTACT);

    expect((await receiveMessage()).replyTo).toBe('office@example.org');
  });

  it('has no footer before staff enter contact details', async () => {
    expect((await receiveMessage()).text.trim()).toBe('Welcome');
  });
});
