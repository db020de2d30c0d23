import { runInTransaction } from '../../context.js';
import { Problem } from '../../http/problems.js';
import { deleteContentRecord, saveContentRecord } from '../content/records.js';
import { insertFile } from '../files/queries.js';
import { INVALID_PDF } from './problems.js';

// PDF readers look for the header and the end marker this close to the ends of a file.
const PDF_MARKER_RANGE_BYTES = 1024;

function storePdf(context, content) {
  const hasHeader = content.subarray(0, PDF_MARKER_RANGE_BYTES).includes('%PDF-');
  const hasEndMarker = content.subarray(-PDF_MARKER_RANGE_BYTES).includes('%%EOF');
  if (!hasHeader || !hasEndMarker) {
    throw new Problem(INVALID_PDF, 'pdf must start with "%PDF-" and end with "%%EOF"');
  }
  return insertFile(context, { contentType: 'application/pdf', content, isPublic: true });
}

/** Creates or changes an issue. `pdf` is a Buffer; an existing issue keeps its PDF without one. */
export function saveNewsletter(context, { id, title, issueDate, pdf, cover }) {
  return runInTransaction(context, async (transaction) => {
    const pdfColumns = pdf && {
      pdfFileId: await storePdf(transaction, pdf),
      sizeBytes: pdf.length,
    };
    const newsletter = { id, title, issueDate, cover, ...pdfColumns };
    return saveContentRecord(transaction, 'newsletters', newsletter);
  });
}

export function deleteNewsletter(context, id) {
  return deleteContentRecord(context, 'newsletters', id);
}
