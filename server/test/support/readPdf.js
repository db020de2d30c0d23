import { extractText } from 'unpdf';

/** Returns the text of each page, with every run of whitespace reduced to one space. */
export async function readPdfPages(content) {
  const { text: pages } = await extractText(new Uint8Array(content));
  return pages.map((page) => page.replace(/\s+/g, ' '));
}

export async function readPdfText(content) {
  return (await readPdfPages(content)).join(' ');
}
