import { readPdfPages } from './readPdf.js';

export function buildDrives(count, overrides) {
  return Array.from({ length: count }, (_, index) => ({
    serialNumber: `Z9A${1000 + index}`,
    make: 'Seagate',
    model: 'BarraCuda 1 TB',
    mediaType: 'HDD',
    method: 'purge',
    tool: 'hdparm 9.65',
    verification: 'passed',
    technician: 'Linh Nguyễn',
    sanitizedOn: '2026-12-03',
    ...overrides,
  }));
}

/** Follows the download link in an API response and returns the text of each page. */
export async function downloadPdfPages({ body }) {
  const download = await fetch(body.url);
  return readPdfPages(await download.arrayBuffer());
}

export async function downloadPdfText(response) {
  return (await downloadPdfPages(response)).join(' ');
}
