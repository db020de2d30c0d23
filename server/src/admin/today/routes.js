import { addMonthsToLocalMonth, getLocalDate, getLocalMonth } from '@respruce/rules';
import { autoCloseOverdueShifts } from '../../features/shifts/service.js';
import { sumByMonth } from '../reports/totals.js';
import { createSectionRouter } from '../sectionRouter.js';
import { listSetupSteps } from './checklist.js';
import { describeQueue, listWaitingQueues } from './queues.js';

const CHART_MONTH_COUNT = 12;

/** Charts the months up to this one, in whole units of `unitSize`. */
async function buildMonthlyChart(context, metric, unitSize = 1) {
  const currentMonth = getLocalMonth(getLocalDate(context.clock.now()));
  const monthKeys = Array.from({ length: CHART_MONTH_COUNT }, (_, index) =>
    addMonthsToLocalMonth(currentMonth, index + 1 - CHART_MONTH_COUNT),
  );
  const amounts = await sumByMonth(context, metric, { from: `${monthKeys[0]}-01` });
  const months = monthKeys.map((month) => ({
    startDate: `${month}-01`,
    value: Math.floor((amounts.get(month) ?? 0) / unitSize),
  }));
  return {
    months,
    maxValue: Math.max(...months.map(({ value }) => value)),
    currentAmount: amounts.get(currentMonth) ?? 0,
  };
}

function listPeopleOnShift({ database }) {
  return database('shifts')
    .join('users', 'users.id', 'userId')
    .where({ status: 'open' })
    .select('shifts.id', 'shifts.role', 'clockIn', 'displayName')
    .orderBy('clockIn');
}

async function listAttentionItems(context) {
  const queues = await listWaitingQueues(context);
  return Promise.all(queues.map((queue) => describeQueue(context, queue)));
}

export function createTodayAdminRouter(context) {
  const router = createSectionRouter();

  router.get('/', async (_request, response) => {
    await autoCloseOverdueShifts(context);
    response.render('today/today', {
      now: context.clock.now(),
      setupSteps: await listSetupSteps(context),
      attentionItems: await listAttentionItems(context),
      openShifts: await listPeopleOnShift(context),
      hoursChart: await buildMonthlyChart(context, 'minutes_by_role', 60),
      itemsChart: await buildMonthlyChart(context, 'items_by_source'),
    });
  });

  return router;
}
