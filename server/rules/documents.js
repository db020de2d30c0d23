export const DOCUMENT_TITLES = {
  hours_letter: 'Volunteer hours letter',
  giving_statement: 'Annual giving statement',
  destruction_certificate: 'Data destruction certificate',
};

/** As the first date of an hours letter, this stands for the date of the volunteer's first shift. */
export const ALL_TIME_START_DATE = '1900-01-01';
