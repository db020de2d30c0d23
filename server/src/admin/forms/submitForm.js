import { runInTransaction } from '../../context.js';
import { Problem } from '../../http/problems.js';
import { insertAuditEntry } from '../audit/queries.js';
import { findSection } from '../navigation.js';
import { redirectWithSession } from '../sessions.js';

/** An error that is shown beside form fields. `errors` maps field names to messages. */
export class FormError extends Error {
  constructor(errors) {
    super(`the form has invalid fields: ${Object.keys(errors).join(', ')}`);
    this.name = 'FormError';
    this.errors = errors;
  }
}

function formatFieldName([name = '', ...keys]) {
  return name + keys.map((key) => `[${key}]`).join('');
}

/** Validates `values` with a zod schema. Throws FormError with the first message of each field. */
export function parseFields(schema, values) {
  const { data, error } = schema.safeParse(values);
  if (!error) return data;
  const errors = {};
  for (const { path, message } of error.issues) errors[formatFieldName(path)] ??= message;
  throw new FormError(errors);
}

/** Like `parseFields`, for the fields and uploaded files of a request. */
export function parseForm({ body, files = [], oversizedFieldName }, schema) {
  if (oversizedFieldName) throw new FormError({ [oversizedFieldName]: 'That file is too large.' });
  const filesByName = Object.fromEntries(files.map((file) => [file.fieldname, file]));
  return parseFields(schema, { ...body, ...filesByName });
}

/**
 * Converts a FormError or a 4xx Problem to the `{ values, errors, message, hasFailed }` that the
 * form macros take, and sets the response status. Rethrows any other error.
 */
export function buildFailedForm(request, error, problemFields = {}) {
  const form = { values: request.body, hasFailed: true };
  if (error instanceof FormError) {
    request.res.status(422);
    return { ...form, errors: error.errors, message: error.errors[''] };
  }
  if (!(error instanceof Problem) || error.status === 404 || error.status >= 500) throw error;
  request.res.status(error.status);
  const fieldName = problemFields[error.code];
  if (fieldName) return { ...form, errors: { [fieldName]: error.title } };
  return { ...form, errors: {}, message: error.title };
}

/**
 * @typedef {object} FormOutcome
 * @property {string} summary What was done, such as "Voided receipt R-1001". It is shown to the
 *   user and stored in the audit log.
 * @property {string} path The page of the changed record.
 * @property {string} [note] A reason or detail for the audit log.
 * @property {string} [redirectPath] Defaults to `path`.
 */

/**
 * Validates a form, saves it with its audit entry in one transaction, and redirects. If validation
 * or `save` refuses it, `renderForm` shows the page again with what was typed.
 *
 * @param {object} options
 * @param {import('zod').ZodType} [options.schema] Omit it for a form with no fields.
 * @param {(transaction: object, values: object) => Promise<FormOutcome>} options.save
 * @param {(form: object) => unknown} [options.renderForm] Without it, a refusal is an error page.
 * @param {Record<string, string>} [options.problemFields] The field name for each Problem code.
 */
export async function submitForm(context, request, { schema, save, renderForm, problemFields }) {
  try {
    const values = schema ? parseForm(request, schema) : {};
    const outcome = await runInTransaction(context, async (transaction) => {
      const { redirectPath, ...entry } = await save(transaction, values);
      const section = findSection(request).key;
      await insertAuditEntry(transaction, { ...entry, section, actorId: request.user.id });
      return { summary: entry.summary, redirectPath: redirectPath ?? entry.path };
    });
    await redirectWithSession(request, outcome.redirectPath, outcome.summary);
  } catch (error) {
    if (!renderForm) throw error;
    const form = buildFailedForm(request, error, problemFields);
    // The layout shows the failure, since a status change can remove the form from the page.
    request.res.locals.failedForm = form;
    await renderForm(form);
  }
}
