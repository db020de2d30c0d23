import { beforeEach, describe, expect, it } from 'vitest';
import { renderReceiptFile } from '../../src/features/receipts/content.js';
import { completeOrganization } from '../factories/organization.js';
import { createReceipt } from '../factories/receipts.js';
import { readPdfText } from '../support/readPdf.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = setUpTestServer();

beforeEach(() => completeOrganization(server));

describe('a PDF', () => {
  it('links its QR code to the verification page', async () => {
    const receipt = await createReceipt(server);

    const { content } = await renderReceiptFile(server, receipt);

    expect(content.toString('latin1')).toContain(
      `/URI (${server.url}/verify/${receipt.verificationCode})`,
    );
  });

  it.each([
    ['王秀英', '王秀英'],
    ['陳麗華', '陳麗華'],
    ['髙橋さくら', '髙橋さくら'],
    ['김민준', '김민준'],
    ['Łukasz 王', 'Łukasz 王'],
    ['Ann ก', 'Ann [U+0E01]'],
  ])('prints the name %s as %s', async (donorName, expectedText) => {
    const { content } = await renderReceiptFile(server, await createReceipt(server, { donorName }));

    expect(await readPdfText(content)).toContain(`Donor ${expectedText}`);
  });
});
