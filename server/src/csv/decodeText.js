import { createFileProblem } from './problems.js';

/** Decodes UTF-8 and drops a byte-order mark. `formatName` is the format to ask for on failure. */
export function decodeText(buffer, formatName) {
  const problem = createFileProblem(
    `This file is not UTF-8 text. Save it as "${formatName}" and choose it again.`,
  );
  if (buffer.includes(0)) throw problem;
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(buffer);
  } catch {
    throw problem;
  }
}
