import { randomUUID } from 'node:crypto';
import { DONOR_NAME_MAX_LENGTH, formatLocalDate, getInstant, getLocalDate } from '@respruce/rules';
import { z } from 'zod';
import { listCategoryNames } from '../../features/accepted-categories/queries.js';
import { hasIssuerDetails } from '../../features/organization/issuer.js';
import { getOrganization } from '../../features/organization/queries.js';
import { findReceipt } from '../../features/receipts/queries.js';
import { issueReceipt } from '../../features/receipts/service.js';
import { hashRequestBody } from '../../http/idempotency.js';
import { fields } from '../forms/fields.js';
import { FormError, submitForm } from '../forms/submitForm.js';
import { createSectionRouter } from '../sectionRouter.js';
import { createItemLinesSchema } from './itemLines.js';
import { listSiteOptions } from './sites.js';

function createReceiptSchema({ siteOptions, categoryNames }) {
  return z.object({
    id: fields.uuid(),
    site: fields.choice(siteOptions.map(({ value }) => value)),
    donationDate: fields.localDate(),
    donorName: fields.text(DONOR_NAME_MAX_LENGTH),
    email: fields.email(),
    items: createItemLinesSchema(categoryNames),
  });
}

function assertDuringEvent(donationDate, { from, to }) {
  if (donationDate >= from && donationDate <= to) return;
  const dates = [...new Set([from, to])].map((date) => formatLocalDate(date)).join(' to ');
  throw new FormError({ donationDate: `That event was held ${dates}.` });
}

/** A form that is sent twice gives one receipt. One that was edited in between gives another. */
async function issueStaffReceipt(context, values, { source, site, dateRange }) {
  if (dateRange) assertDuringEvent(values.donationDate, dateRange);
  const requestHash = hashRequestBody(values);
  const earlierReceipt = await findReceipt(context, values.id);
  const isEdited = earlierReceipt && earlierReceipt.requestHash !== requestHash;
  const now = context.clock.now();
  const isToday = values.donationDate === getLocalDate(now, site.timezone);
  return issueReceipt(context, {
    ...values,
    id: isEdited ? randomUUID() : values.id,
    requestHash,
    source,
    site,
    donatedAt: isToday ? now : getInstant(values.donationDate, '12:00', site.timezone),
  });
}

export function createIssueReceiptRouter(context) {
  const router = createSectionRouter();

  async function loadPage() {
    return {
      hasIssuerDetails: hasIssuerDetails(await getOrganization(context)),
      siteOptions: await listSiteOptions(context),
      categoryNames: await listCategoryNames(context),
    };
  }

  router.get('/receipts/new', async (_request, response) => {
    const values = { id: randomUUID(), donationDate: getLocalDate(context.clock.now()) };
    response.render('receipts/new', { ...(await loadPage()), form: { values } });
  });

  router.post('/receipts/new', async (request, response) => {
    const page = await loadPage();
    await submitForm(context, request, {
      schema: createReceiptSchema(page),
      problemFields: { donation_in_future: 'donationDate' },
      renderForm: (form) => response.render('receipts/new', { ...page, form }),
      async save(transaction, values) {
        const siteOption = page.siteOptions.find(({ value }) => value === values.site);
        const { id, number } = await issueStaffReceipt(transaction, values, siteOption);
        return { summary: `Issued receipt ${number}`, path: `/admin/receipts/${id}` };
      },
    });
  });

  return router;
}
