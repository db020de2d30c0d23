import { beforeEach, expect, it } from 'vitest';
import { postQuestion } from '../support/assistantRequests.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

beforeEach(() => server.clock.set('2027-01-08T10:00:00-05:00'));

function askQuestions(count, deviceId = 'first-device') {
  return Promise.all(
    Array.from({ length: count }, () => postQuestion(server, 'Is it free?', { deviceId })),
  );
}

it('answers exactly 20 of 100 concurrent questions from one device', async () => {
  const statuses = (await askQuestions(100)).map(({ status }) => status);

  expect(statuses.sort()).toEqual([...Array(20).fill(200), ...Array(80).fill(429)]);
});

it('still refuses a minute before local midnight', async () => {
  await askQuestions(20);
  server.clock.set('2027-01-08T23:59:00-05:00');

  const [{ body }] = await askQuestions(1);

  expect(body).toMatchObject({ code: 'question_limit_reached', retryAfterSeconds: 60 });
});

it('resets the count at local midnight', async () => {
  await askQuestions(20);
  server.clock.set('2027-01-09T00:00:00-05:00');

  const [{ body }] = await askQuestions(1);

  expect(body.remainingQuestionCount).toBe(19);
});

it('counts each device separately', async () => {
  await askQuestions(20);

  const [{ body }] = await askQuestions(1, 'second-device');

  expect(body.remainingQuestionCount).toBe(19);
});
