import { listTownNames } from '../queries.js';
import { createSpellingCorrector } from './spelling.js';
import { splitWords } from './words.js';

const DAY_NAMES = splitWords(
  'Sunday Monday Tuesday Wednesday Thursday Friday Saturday tomorrow tonight weekend',
);

let correctName;

/** Corrects misspelled town and day names, which are looked up before the FAQ is searched. */
export async function correctNames(context, question) {
  // The bundled towns never change, so they are indexed once.
  correctName ??= createSpellingCorrector(
    (await listTownNames(context)).flatMap(splitWords),
    new Set(DAY_NAMES),
  );
  return question
    .replace(/\b(tmrw?|tmw)\b/gi, 'tomorrow')
    .replace(/\b[a-z]{6,}\b/gi, (word) => correctName(word.toLowerCase()));
}
