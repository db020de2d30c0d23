import { Problem } from '../http/problems.js';

/** Creates the Problem for an upload that cannot be read. `title` tells staff the cause. */
export function createFileProblem(title) {
  return new Problem({ status: 422, code: 'unreadable_file', title });
}
