import { expect, it } from 'vitest';
import { renderPdf } from '../../src/pdf/renderPdf.js';
import { readPdfText } from '../support/readPdf.js';

function renderParagraph(text) {
  return renderPdf(
    { config: { publicBaseUrl: 'https://example.org' } },
    {
      issuer: { legalName: 'Respruce Maine, Inc.', address: '12 Millrace Way', ein: '00-1234567' },
      title: 'Letter',
      reference: 'D-1001',
      verificationCode: 'ABCD',
      paragraphs: [text],
      details: [],
      tables: [],
      notes: [],
    },
  );
}

it('keeps a letter extractable after an earlier PDF embedded it as part of an accented one', async () => {
  await renderParagraph('Žofie');

  const content = await renderParagraph('Zoe');

  expect(await readPdfText(content)).toContain('Zoe');
});
