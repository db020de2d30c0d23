import { randomUUID } from 'node:crypto';
import { formatEventTime } from '@respruce/rules';
import { findEvent } from '../../features/events/queries.js';
import {
  cancelEvent,
  deleteDraftEvent,
  publishEvent,
  saveEvent,
} from '../../features/events/service.js';
import { requireRecord } from '../../http/problems.js';
import { describeNotified } from '../audit/describeNotified.js';
import { listRecordHistory } from '../audit/queries.js';
import { formatCoordinates } from '../forms/coordinates.js';
import { submitForm } from '../forms/submitForm.js';
import { readFilters } from '../lists/filters.js';
import { fetchListPage } from '../lists/paging.js';
import { createSectionRouter } from '../sectionRouter.js';
import { buildEventColumns, buildFormValues, EVENT_SCHEMA } from './eventForm.js';
import { selectEvents } from './queries.js';

const LIST_PATH = '/admin/events';
const STATUS_LABELS = { upcoming: 'Upcoming', draft: 'Draft', past: 'Past', cancelled: 'Canceled' };
const STATUS_TONES = { upcoming: 'green', draft: 'warning', past: 'neutral', cancelled: 'error' };

export function createEventAdminRouter(context) {
  const router = createSectionRouter();

  /** Staff see a published event as upcoming or past. */
  function getDisplayStatus({ status, endsAt }) {
    const publishedKey = endsAt > context.clock.now() ? 'upcoming' : 'past';
    const key = status === 'published' ? publishedKey : status;
    return { key, label: STATUS_LABELS[key], tone: STATUS_TONES[key] };
  }

  async function renderEditor(response, { id, event, form }) {
    const path = `${LIST_PATH}/${id}`;
    response.render('events/form', {
      event,
      form,
      path,
      displayStatus: event && getDisplayStatus(event),
      history: await listRecordHistory(context, path),
      formatCoordinates,
      formatEventTime,
    });
  }

  router.get('/events', async (request, response) => {
    const filters = readFilters(request, { status: STATUS_LABELS });
    const page = await fetchListPage(request, selectEvents(context, filters));
    response.render('events/list', {
      filters,
      page,
      statusLabels: STATUS_LABELS,
      getDisplayStatus,
      formatEventTime,
    });
  });

  router.get('/events/new', (_request, response) => renderEditor(response, { id: randomUUID() }));

  router.get('/events/:id', async (request, response) => {
    const { id } = request.params;
    const event = requireRecord(await findEvent(context, id), `event ${id}`);
    await renderEditor(response, { id, event, form: { values: buildFormValues(event) } });
  });

  // The form for a new event posts to a fresh id, so submitting it twice creates one event.
  router.post('/events/:id', async (request, response) => {
    const { id } = request.params;
    const path = `${LIST_PATH}/${id}`;
    const event = await findEvent(context, id);
    await submitForm(context, request, {
      schema: EVENT_SCHEMA,
      problemFields: { event_ends_too_early: 'endTime', event_ended: 'date' },
      renderForm: (form) => renderEditor(response, { id, event, form }),
      async save(transaction, values) {
        const columns = await buildEventColumns(transaction, values, event);
        const { title, status } = await saveEvent(transaction, { id, ...columns });
        if (!values.publish || status === 'published') {
          return { summary: `Saved the event “${title}”`, path };
        }
        const note = describeNotified(await publishEvent(transaction, id));
        return { summary: `Published the event “${title}”`, note, path };
      },
    });
  });

  router.post('/events/:id/cancel', (request) =>
    submitForm(context, request, {
      async save(transaction) {
        const cancellation = await cancelEvent(transaction, request.params.id);
        return {
          summary: `Canceled the event “${cancellation.event.title}”`,
          note: describeNotified(cancellation),
          path: `${LIST_PATH}/${request.params.id}`,
        };
      },
    }),
  );

  router.post('/events/:id/delete', (request) =>
    submitForm(context, request, {
      async save(transaction) {
        const { title } = await deleteDraftEvent(transaction, request.params.id);
        return { summary: `Deleted the draft event “${title}”`, path: LIST_PATH };
      },
    }),
  );

  return router;
}
