const QUESTION_WORD =
  "(?:(?:what|when|where|who)(?:['’]?s)?|why|how|(?:can|could|do|does|did|is|are|am|will|would|should|may)\\s+(?:i|we|you|u|it|they|there|that|this|the|my|our|someone|anyone|any))\\b";
const CONJUNCTION = '(?:and|also|plus|but|so)';

const CLAUSE_BOUNDARY = new RegExp(
  `(?<=[?!;])\\s*(?![?!])|(?<=\\.)\\s+|(?:,\\s*(?:${CONJUNCTION}\\s+)*|\\s+(?:${CONJUNCTION}\\s+)+)(?=${QUESTION_WORD})`,
  'i',
);
const INTERROGATIVE = new RegExp(`^(?:${CONJUNCTION},?\\s+)*${QUESTION_WORD}|\\?$`, 'i');

/**
 * Splits a message into one part for each thing that it asks. A part's `background` is the
 * statements around it, as in "I'm moving. Can you pick up?".
 *
 * @returns {{ text: string, background: string }[]}
 */
export function splitQuestion(message) {
  const parts = [];
  let background = '';
  for (const clause of message.trim().split(CLAUSE_BOUNDARY)) {
    if (INTERROGATIVE.test(clause)) {
      parts.push({ text: clause, background });
      background = '';
    } else {
      background += ` ${clause},`;
    }
  }
  if (parts.length === 0) return [{ text: message, background: '' }];
  parts.at(-1).background += background;
  return parts;
}
