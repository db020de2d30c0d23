const QUESTION_WORD =
  "(?:(?:what|when|where|who)(?:['’]?s)?|why|how|(?:can|could|do|does|did|is|are|am|will|would|should|may)\\s+(?:i|we|you|u|it|they|there|that|this|the|my|our|someone|anyone|any))\\b";
const CONJUNCTION = '(?:and|also|plus|but|so)';

const CLAUSE_BOUNDARY = new RegExp(
  `(?<=[?!;])\\s*(?![?!])|(?<=\\.)\\s+|(?:,\\s*(?:${CONJUNCTION}\\s+)*|\\s+(?:${CONJUNCTION}\\s+)+)(?=${QUESTION_WORD})`,
  'i',
);
const INTERROGATIVE = new RegExp(`^(?:${CONJUNCTION},?\\s+)*${QUESTION_WORD}|\\?$`, 'i');

/**
 * Splits a message into one part for each thing that it asks. A statement stays with the question
 * beside it, as in "I'm moving. Can you pick up?".
 */
export function splitQuestion(message) {
  const parts = [];
  let clauses = [];
  for (const clause of message.trim().split(CLAUSE_BOUNDARY)) {
    clauses.push(clause);
    if (INTERROGATIVE.test(clause)) {
      parts.push(clauses);
      clauses = [];
    }
  }
  if (parts.length === 0) return [message];
  parts.at(-1).push(...clauses);
  return parts.map((part) => part.join(', '));
}
