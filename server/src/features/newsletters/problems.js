export const INVALID_PDF = {
  status: 422,
  code: 'invalid_pdf',
  title: 'That file is not a complete PDF. Export the newsletter as a PDF and try again.',
};
