import { DOCUMENT_TITLES, formatLocalDate } from '@respruce/rules';
import { renderPdf } from '../../../pdf/renderPdf.js';
import { buildCertificateContent, listCertificateTotals } from './certificate.js';
import { buildStatementContent, listStatementTotals } from './givingStatement.js';
import { buildLetterContent, listLetterTotals } from './hoursLetter.js';

const KINDS = {
  hours_letter: {
    subjectLabel: 'Volunteer',
    buildContent: buildLetterContent,
    listTotals: listLetterTotals,
  },
  giving_statement: {
    subjectLabel: 'Donor',
    buildContent: buildStatementContent,
    listTotals: listStatementTotals,
  },
  destruction_certificate: {
    subjectLabel: 'Donor',
    buildContent: buildCertificateContent,
    listTotals: listCertificateTotals,
  },
};

/** Returns the `{ label, value }` pairs that the PDF and the verification page both show. */
export function listDocumentDetails({ kind, subjectName, number, issueDate, content }) {
  const { subjectLabel, listTotals } = KINDS[kind];
  return [
    { label: subjectLabel, value: subjectName },
    ...listTotals(content),
    { label: 'Document number', value: number },
    { label: 'Issue date', value: formatLocalDate(issueDate) },
  ];
}

export function buildDocumentContent(document) {
  return { ...KINDS[document.kind].buildContent(document), details: listDocumentDetails(document) };
}

export async function renderDocumentFile(context, document) {
  const content = await renderPdf(context, {
    ...buildDocumentContent(document),
    issuer: document.issuer,
    title: DOCUMENT_TITLES[document.kind],
    reference: document.number,
    verificationCode: document.verificationCode,
    isVoid: document.voidedAt !== null,
  });
  return {
    fileName: `Respruce-${document.kind.replace('_', '-')}-${document.number}.pdf`,
    contentType: 'application/pdf',
    content,
  };
}
