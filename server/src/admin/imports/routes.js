import { z } from 'zod';
import { sendCsv } from '../../csv/sendCsv.js';
import { fields } from '../forms/fields.js';
import { IMPORT_FILE_MAX_BYTES, MEGABYTE } from '../forms/parsers.js';
import { buildFailedForm, parseForm, submitForm } from '../forms/submitForm.js';
import { createSectionRouter } from '../sectionRouter.js';
import { hoursImporter } from './hours.js';
import { locationImporter } from './locations.js';
import { peopleImporter } from './people.js';
import { readImportFile } from './planImport.js';
import { ratingImporter } from './ratings.js';
import { planUpload, runImport } from './runImport.js';
import { insertUpload } from './uploads.js';

const IMPORTERS = [locationImporter, peopleImporter, hoursImporter, ratingImporter];

const UPLOAD_SCHEMA = z.object({ file: fields.file(IMPORT_FILE_MAX_BYTES) });
const CONFIRMATION_SCHEMA = z.object({ sendEmail: fields.checkbox() });

function sendTemplate(response, { key, columns, jsonTemplate }) {
  if (jsonTemplate) {
    return response.attachment(`${key}-template.json`).send(JSON.stringify(jsonTemplate, null, 2));
  }
  const cellGetters = columns
    .filter(({ example }) => example)
    .map(({ label, example }) => [label, () => example]);
  return sendCsv(response, `${key}-template.csv`, Object.fromEntries(cellGetters), [{}]);
}

function createImporterRouter(context, importer) {
  const router = createSectionRouter();
  const path = `/imports/${importer.key}`;

  function renderUploadPage(response, form) {
    response.render('imports/upload', {
      importer,
      form,
      maxMegabytes: IMPORT_FILE_MAX_BYTES / MEGABYTE,
    });
  }

  async function renderPreview(request, response, form) {
    const plan = await planUpload(context, importer, request.params.id);
    response.render('imports/preview', { importer, form, ...plan });
  }

  router.get(path, (_request, response) => renderUploadPage(response));

  router.get(`${path}/template`, (_request, response) => sendTemplate(response, importer));

  router.post(path, async (request, response) => {
    try {
      const { file } = parseForm(request, UPLOAD_SCHEMA);
      // An unreadable file is refused here, beside its field, and never stored.
      readImportFile(importer, file.buffer);
      const uploadId = await insertUpload(context, importer.key, file);
      response.redirect(303, `/admin${path}/${uploadId}`);
    } catch (error) {
      renderUploadPage(response, buildFailedForm(request, error, { unreadable_file: 'file' }));
    }
  });

  router.get(`${path}/:id`, (request, response) => renderPreview(request, response));

  router.post(`${path}/:id`, (request, response) =>
    submitForm(context, request, {
      schema: CONFIRMATION_SCHEMA,
      renderForm: (form) => renderPreview(request, response, form),
      save: (transaction, { sendEmail }) =>
        runImport(transaction, importer, request.params.id, {
          sendEmail,
          staffId: request.user.id,
        }),
    }),
  );

  return router;
}

export function createImportAdminRouter(context) {
  return createSectionRouter()
    .get('/imports', (_request, response) => {
      response.render('imports/index', { importers: IMPORTERS });
    })
    .use(IMPORTERS.map((importer) => createImporterRouter(context, importer)));
}
