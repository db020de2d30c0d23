import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { createEvent } from '../factories/content.js';
import { createLocation } from '../factories/locations.js';
import { completeOrganization } from '../factories/organization.js';
import { getReply, postQuestion } from '../support/assistantRequests.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

beforeEach(() => completeOrganization(server));

async function getAnswer(question) {
  return (await getReply(server, question)).answer;
}

describe('an answer about an item', () => {
  it.each([
    ['Do you take a Chromebook?', 'We take laptops,'],
    ['do u take labtops', 'We take laptops,'],
    ['Can I donate a laptop charger?', 'We take cables and chargers,'],
    ['Can I donate a laptop without its charger?', 'We take laptops, working'],
    ['Do you take a Nintendo 64?', 'We take game consoles,'],
    ['Do you take a Sony 55 inch TV?', 'We take TVs, working'],
    ['Do you take a Kindle and a laptop?', 'We take tablets, e-readers, and laptops,'],
    ['Do you take computers?', 'We take laptops and desktops,'],
    ["Can I donate my brother's Xbox?", 'We take game consoles,'],
  ])('names the category of "%s"', async (question, expectedText) => {
    expect(await getAnswer(question)).toContain(expectedText);
  });

  it("includes the category's note", async () => {
    expect(await getAnswer('Do you take TVs?')).toContain('bring them to the warehouse');
  });

  it.each([
    'Do you take trombones?',
    'Can I donate a table?',
    'Do you take car batteries?',
    'Can I bring a computer desk?',
    'Can I donate a battery-powered lawn mower?',
    'Do you take a hybrid battery?',
    'Can my brother donate a trombone to you?',
    'Where can I drop off a fridge?',
    'Is it free to drop off a mattress?',
  ])('says that the item in "%s" is not on the list', async (question) => {
    const answer = await getAnswer(question);

    expect(answer).toMatch(/not on our list.*\(207\) 555-0100 or hello@example.org/);
    expect(answer).not.toContain('free');
  });

  it('is not given for a drive that is a journey', async () => {
    expect(await getAnswer('Which site is the shortest drive for me?')).not.toContain('We take');
  });

  it('stops accepting a category that staff deleted', async () => {
    await getAnswer('Do you take printers?');
    await server.database('acceptedCategories').where({ name: 'Printers' }).delete();

    expect(await getAnswer('Do you take printers?')).toContain('not on our list');
  });
});

describe('a safety reply', () => {
  it.each([
    ['My phone battery is swollen and smoking, where do I drop it off?', 'call 911 now'],
    ['my toddler swallowed a button battery', 'Poison Control, 800-222-1222'],
    ['Can I donate a laptop with a puffy battery?', 'Stop using and charging it'],
  ])('replaces the usual answer to "%s"', async (question, expectedText) => {
    const answer = await getAnswer(question);

    expect(answer).toContain(expectedText);
    expect(answer).not.toContain('We take');
  });

  it.each(['Do you take smoke detectors?', 'Do you take a Kindle Fire?'])(
    'is not given for "%s"',
    async (question) => {
      expect(await getAnswer(question)).not.toContain('911');
    },
  );
});

describe('an answer', () => {
  it('covers both parts of a two-part question, in order', async () => {
    const { topics } = await getReply(server, 'Is my data wiped and how do I get a receipt?');

    expect(topics).toEqual(['data_security', 'tax_receipt']);
  });

  it('says what the assistant can help with when the question is off topic', async () => {
    const reply = await getReply(server, 'Who painted the Mona Lisa?');

    expect(reply.topics).toEqual(['out_of_scope']);
    expect(reply.answer).toContain('I can help with what we accept');
  });

  it('names the next published event', async () => {
    await createEvent(server, { title: 'Cancelled day', status: 'cancelled' });
    await createEvent(server, { title: 'Spring roundup' });

    expect(await getAnswer('When is the next event?')).toMatch(
      /^Our next collection event is Spring roundup/,
    );
  });

  it.each([
    ['Is there an event on Saturday?', "We're holding Spring roundup"],
    ['Is there an event on Sunday?', 'No event is scheduled for April 18.'],
  ])('checks the day in "%s"', async (question, expectedText) => {
    server.clock.set('2027-04-14T12:00:00Z');
    await createEvent(server, {
      title: 'Spring roundup',
      startsAt: '2027-04-17T13:00:00Z',
      endsAt: '2027-04-17T17:00:00Z',
    });

    expect(await getAnswer(question)).toContain(expectedText);
  });

  it('leaves out a sentence whose data is not set', async () => {
    await completeOrganization(server, { ein: null });

    expect(await getAnswer('Is it tax-deductible?')).toMatch(/more than \$500\.$/);
  });

  it('is never empty, whatever the question holds', async () => {
    await createLocation(server, { name: 'C++ (Repair) Café' });
    const words = fc.constantFrom(
      'constructor',
      '{item}',
      '{site}',
      '?',
      'the',
      'Feb 30',
      '1/1/9999',
      'open',
      '王',
    );
    const questions = fc
      .array(fc.oneof(words, fc.string()), { maxLength: 8 })
      .map((parts) => `${parts.join(' ')}?`);

    await fc.assert(
      fc.asyncProperty(questions, async (question) => {
        expect(await getAnswer(question)).not.toBe('');
      }),
      { numRuns: 50 },
    );
  });
});

describe('POST /assistant', () => {
  it.each(['  ', 'a'.repeat(501)])(
    'refuses a blank or overlong question (%#)',
    async (question) => {
      expect((await postQuestion(server, question)).body.code).toBe('invalid_request');
    },
  );

  it('logs neither the question nor the position', async () => {
    await getReply(server, 'Do you take trombones?', { lat: 43.66, lng: -70.26 });

    expect(server.logLines.join('')).toContain('/assistant');
    expect(server.logLines.join('')).not.toMatch(/trombone|-70\.26/);
  });
});
