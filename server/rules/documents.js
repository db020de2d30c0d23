export const DOCUMENT_TITLES = {
  receipt: 'Donation receipt',
  hours_letter: 'Volunteer hours letter',
  giving_statement: 'Annual giving statement',
  destruction_certificate: 'Data destruction certificate',
};
