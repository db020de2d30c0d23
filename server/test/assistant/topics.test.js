import { readFileSync } from 'node:fs';
import { beforeEach, expect, it } from 'vitest';
import { parse } from 'yaml';
import { generateAnswer } from '../../src/features/assistant/generateAnswer.js';
import { createLocation } from '../factories/locations.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const TIMEOUT_MS = 180_000;
const QUESTIONS = parse(readFileSync(new URL('questions.yaml', import.meta.url), 'utf8'));
const { out_of_scope: OFF_TOPIC_QUESTIONS, ...IN_SCOPE_QUESTIONS } = QUESTIONS;

const server = setUpTestServer();

beforeEach(async () => {
  await createLocation(server);
  await createLocation(server, { name: 'Westbrook warehouse' });
});

async function measureAccuracy(questionsByTopics) {
  const outcomes = [];
  for (const [expectedTopics, questions] of Object.entries(questionsByTopics)) {
    for (const question of questions) {
      const { topics } = await generateAnswer(server, { question, position: null });
      outcomes.push(expectedTopics.split(' ').includes(topics[0]));
    }
  }
  return outcomes.filter(Boolean).length / outcomes.length;
}

it(
  'puts a right topic first for 93% of the in-scope questions',
  { timeout: TIMEOUT_MS },
  async () => {
    expect(await measureAccuracy(IN_SCOPE_QUESTIONS)).toBeGreaterThanOrEqual(0.93);
  },
);

it('declines 85% of the off-topic questions', { timeout: TIMEOUT_MS }, async () => {
  expect(await measureAccuracy({ out_of_scope: OFF_TOPIC_QUESTIONS })).toBeGreaterThanOrEqual(0.85);
});
