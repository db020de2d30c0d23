import { DISPLAY_NAME_MAX_LENGTH, USER_ROLE_LABELS } from '@respruce/rules';
import { z } from 'zod';
import { findUser } from '../../features/accounts/queries.js';
import {
  changeEmail,
  closeAccount,
  inviteUser,
  reopenAccount,
  replaceBadge,
  updateProfile,
} from '../../features/accounts/service.js';
import { findBadgePhoto } from '../../features/badges/photos.js';
import { getShiftTotals } from '../../features/shifts/service.js';
import { requireRecord } from '../../http/problems.js';
import { listRecordHistory } from '../audit/queries.js';
import { fields } from '../forms/fields.js';
import { submitForm } from '../forms/submitForm.js';
import { readFilters } from '../lists/filters.js';
import { fetchListPage } from '../lists/paging.js';
import { createSectionRouter } from '../sectionRouter.js';
import { createApplicationAdminRouter } from './applicationRoutes.js';
import { countWaitingApplications, selectPeople } from './queries.js';

const LABELS = { role: USER_ROLE_LABELS, status: { active: 'Active', closed: 'Closed' } };
const PROBLEM_FIELDS = { email_taken: 'email' };

const PROFILE_SCHEMA = z.object({
  displayName: fields.text(DISPLAY_NAME_MAX_LENGTH),
  role: fields.choice(USER_ROLE_LABELS),
});
const INVITATION_SCHEMA = PROFILE_SCHEMA.extend({ email: fields.email() });

function describeProfileChange(previous, current) {
  return [
    previous.displayName !== current.displayName && `The name was ${previous.displayName}.`,
    previous.role !== current.role && `The role went from ${previous.role} to ${current.role}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The forms of a person's page, by the last segment of their path. */
const PERSON_FORMS = {
  profile: {
    schema: PROFILE_SCHEMA,
    async save(transaction, person, profile) {
      const updatedPerson = await updateProfile(transaction, person.id, profile);
      return {
        summary: `Saved the profile of ${updatedPerson.displayName}`,
        note: describeProfileChange(person, updatedPerson),
      };
    },
  },
  email: {
    schema: z.object({ email: fields.email() }),
    async save(transaction, { id, displayName }, { email }) {
      await changeEmail(transaction, id, email);
      return { summary: `Changed the e-mail address of ${displayName}` };
    },
  },
  badge: {
    async save(transaction, { id, displayName }) {
      await replaceBadge(transaction, id);
      return { summary: `Replaced the badge of ${displayName}` };
    },
  },
  close: {
    schema: z.object({ note: fields.optional(fields.text(500)) }),
    async save(transaction, { id, displayName }, { note }) {
      await closeAccount(transaction, id);
      return { summary: `Closed the account of ${displayName}`, note };
    },
  },
  reopen: {
    async save(transaction, { id, displayName }) {
      await reopenAccount(transaction, id);
      return { summary: `Reopened the account of ${displayName}` };
    },
  },
};

export function createPeopleAdminRouter(context) {
  const router = createSectionRouter();
  router.use(createApplicationAdminRouter(context));

  async function requirePerson({ params: { id } }) {
    return requireRecord(await findUser(context, id), `user ${id}`);
  }

  async function renderPerson(request, failedForms) {
    const person = await requirePerson(request);
    request.res.render('people/person', {
      person,
      labels: LABELS,
      totals: await getShiftTotals(context, person.id),
      history: await listRecordHistory(context, `/admin/people/${person.id}`),
      formStates: { profile: { values: person }, ...failedForms },
    });
  }

  router.get('/people', async (request, response) => {
    const filters = readFilters(request, LABELS);
    response.render('people/list', {
      filters,
      labels: LABELS,
      page: await fetchListPage(request, selectPeople(context, filters)),
      waitingCount: await countWaitingApplications(context),
    });
  });

  router.get('/people/new', (_request, response) => {
    response.render('people/invite', { labels: LABELS, form: { values: { role: 'volunteer' } } });
  });

  router.post('/people/new', (request, response) =>
    submitForm(context, request, {
      schema: INVITATION_SCHEMA,
      problemFields: PROBLEM_FIELDS,
      renderForm: (form) => response.render('people/invite', { labels: LABELS, form }),
      async save(transaction, profile) {
        const { id, displayName, role } = await inviteUser(transaction, profile);
        return {
          summary: `Invited ${displayName}`,
          note: `Role: ${role}.`,
          path: `/admin/people/${id}`,
        };
      },
    }),
  );

  router.get('/people/:id', (request) => renderPerson(request));

  router.get('/people/:id/photo', async (request, response) => {
    const person = await requirePerson(request);
    const photo = requireRecord(await findBadgePhoto(context, person), `a photo of ${person.id}`);
    response.type(photo.contentType).send(photo.content);
  });

  for (const [formName, { schema, save }] of Object.entries(PERSON_FORMS)) {
    router.post(`/people/:id/${formName}`, async (request) => {
      const person = await requirePerson(request);
      await submitForm(context, request, {
        schema,
        problemFields: PROBLEM_FIELDS,
        renderForm: (form) => renderPerson(request, { [formName]: form }),
        save: async (transaction, values) => ({
          ...(await save(transaction, person, values)),
          path: `/admin/people/${person.id}`,
        }),
      });
    });
  }

  return router;
}
