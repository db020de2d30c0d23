import { stemmer } from 'stemmer';

/** Stand for any item, any site or town, any day and any time of day, in questions and FAQ entries. */
export const ITEM_SLOT = '{item}';
export const LOCATION_SLOT = '{place}';
export const DAY_SLOT = '{day}';
const TIME_SLOT = '{time}';

export const SEPARATOR = ',';

const EXPANSIONS = new Map(
  Object.entries({
    cant: 'can not',
    cannot: 'can not',
    wont: 'will not',
    dont: 'do not',
    doesnt: 'does not',
    didnt: 'did not',
    isnt: 'is not',
    arent: 'are not',
    wasnt: 'was not',
    hasnt: 'has not',
    havent: 'have not',
    couldnt: 'could not',
    wouldnt: 'would not',
    im: 'i am',
    ive: 'i have',
    weve: 'we have',
    youre: 'you are',
    theyre: 'they are',
    whats: 'what is',
    wheres: 'where is',
    whens: 'when is',
    whos: 'who is',
    theres: 'there is',
    thats: 'that is',
    u: 'you',
    ya: 'you',
    yall: 'you',
    ur: 'your',
    r: 'are',
    hrs: 'hours',
    til: 'until',
    till: 'until',
    pickup: 'pick up',
    pickups: 'pick up',
    dropoff: 'drop off',
    dropoffs: 'drop off',
    login: 'log in',
    signup: 'sign up',
    checkin: 'check in',
  }),
);

// Dropped everywhere, so that "pick it all up" matches the keyword "pick up".
const FILLER_WORDS = new Set(
  'a an the my our his her their it its them this that these those some all me us please guys folks actually also'.split(
    ' ',
  ),
);

const STOP_WORDS = new Set(
  `i we you your he she they is are am was were be been being do does did have has had can could will
  would should may might must not no yes of to in on at by for from with without about as into up out
  off over under and or but if so than then too very just still only even there here what which who
  where when why how any anything anyone anybody something someone somebody one ones other more most
  much many each every few lot bunch couple get got go like want need know tell let make able
  possible okay ok now right ever really else again after before until while because old used way
  thing things stuff kind wondering mine two three four five six ten first rid within nothing everything anymore yet soon currently possibly maybe exactly
 usually typically sure well such either both whether hi hello hey thanks`
    .split(/\s+/)
    .map(stemmer),
);

const QUESTION_WORDS = new Set(['when', 'where', 'who', 'why', 'how', 'which'].map(stemmer));

const MODIFIER_STOP_WORDS = new Set(
  'of any few more couple bunch old used still just really ever stuff thing two three four five six ten'
    .split(' ')
    .map(stemmer),
);

/** Returns lowercase words without accents, with one SEPARATOR for each punctuation mark. */
export function splitWords(text) {
  const plainText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{Mark}|['’](?:d|ll)\b|['’]/gu, '')
    .replace(/\b(e|non)[- ](?=waste|mail|reader|profit)/g, '$1')
    .replace(/\b\d{1,2}(:\d\d)? ?[ap]m\b/g, TIME_SLOT)
    .replace(/[;:.?!/]/g, SEPARATOR);
  return (plainText.match(/\{\w+\}|[\p{Letter}\d]+|,/gu) ?? [])
    .flatMap((word) => (EXPANSIONS.get(word) ?? word).split(' '))
    .filter((word) => !FILLER_WORDS.has(word));
}

export function isQuestionWord(stem) {
  return QUESTION_WORDS.has(stem);
}

export function isStopWord(stem) {
  return STOP_WORDS.has(stem) || stem === SEPARATOR || /^\d/.test(stem);
}

/** Returns whether a word can stand inside a phrase without changing its meaning. */
export function isModifier(stem) {
  return stem !== SEPARATOR && (!STOP_WORDS.has(stem) || MODIFIER_STOP_WORDS.has(stem));
}

/** Item names are compared in this form, because stemming would equate "receiver" and "receive". */
export function toSingular(word) {
  const singular = word.replace(/ies$/, 'y').replace(/(ch|sh|x)es$|([^s])s$/, '$1$2');
  return isStopWord(singular) ? word : singular;
}
