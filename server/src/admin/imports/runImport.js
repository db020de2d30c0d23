import { formatCount } from '@respruce/rules';
import { acquireAdvisoryLock } from '../../database/acquireAdvisoryLock.js';
import { FormError } from '../forms/submitForm.js';
import { planImport } from './planImport.js';
import { deleteUpload, requireUpload } from './uploads.js';

export async function planUpload(context, importer, uploadId) {
  const upload = await requireUpload(context, importer.key, uploadId);
  const { rows, ignoredHeaders } = await planImport(context, importer, upload.content);
  return {
    fileName: upload.fileName,
    ignoredHeaders,
    rows,
    invalidRows: rows.filter(({ status }) => status === 'invalid'),
    records: rows.flatMap(({ record }) => record ?? []),
  };
}

/** Plans the file again under a lock, since the records may have changed after the preview. */
export async function runImport(transaction, importer, uploadId, options) {
  await acquireAdvisoryLock(transaction, 'admin_import');
  const { fileName, invalidRows, records } = await planUpload(transaction, importer, uploadId);
  if (invalidRows.length > 0) throw new FormError({ '': 'Nothing was imported.' });
  await importer.saveRecords(transaction, records, { ...options, fileName });
  await deleteUpload(transaction, uploadId);
  return {
    summary: `Imported ${formatCount(records.length, ...importer.nouns)} from ${fileName}`,
    path: importer.listPath,
  };
}
