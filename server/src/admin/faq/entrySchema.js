import { z } from 'zod';
import { listPlaceholderNames, PLACEHOLDERS } from '../../features/assistant/facts/fillAnswer.js';
import { fields } from '../forms/fields.js';
import { KIND_LABELS, TOPIC_LABELS } from './labels.js';

const LIST_MAX_LENGTH = 10_000;

function findUnknownPlaceholder(answer) {
  return listPlaceholderNames(answer).find((name) => !Object.hasOwn(PLACEHOLDERS, name));
}

export const ENTRY_SCHEMA = z
  .object({
    topic: fields.choice(TOPIC_LABELS),
    kind: fields.choice(KIND_LABELS),
    question: fields.line(200),
    answer: fields.text(1000).refine((answer) => !findUnknownPlaceholder(answer), {
      error: ({ input }) => `{${findUnknownPlaceholder(input)}} is not in the Live data list.`,
    }),
    phrasings: fields.list(LIST_MAX_LENGTH, '\n'),
    keywords: fields.list(LIST_MAX_LENGTH, /[,\n]/),
  })
  .refine(({ kind, keywords }) => kind === 'answer' || keywords.length > 0, {
    path: ['keywords'],
    error: 'This kind of entry needs at least one keyword.',
  });

export function toFormValues(entry) {
  return { ...entry, phrasings: entry.phrasings.join('\n'), keywords: entry.keywords.join(', ') };
}
