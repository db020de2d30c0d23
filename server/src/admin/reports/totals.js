// Reads report_totals, which database triggers keep equal to the records. Its migration lists the
// metrics.
import { addDaysToLocalDate, addMonthsToLocalMonth, getLocalMonth } from '@respruce/rules';
import { matchDateRange } from '../lists/filters.js';

/** Returns the dates at which the whole months of a range start and, exclusively, end. */
function getWholeMonthBounds({ from, to }) {
  const firstMonth = from && addMonthsToLocalMonth(getLocalMonth(addDaysToLocalDate(from, -1)), 1);
  const endMonth = to && getLocalMonth(addDaysToLocalDate(to, 1));
  return {
    start: from ? `${firstMonth}-01` : '-infinity',
    end: to ? `${endMonth}-01` : 'infinity',
  };
}

/** Selects month rows for the whole months of `range`, and day rows for the days around them. */
function selectTotals({ database }, metric, range) {
  const { start, end } = getWholeMonthBounds(range);
  return database('reportTotals')
    .where({ metric })
    .where(matchDateRange('startDate', range))
    .whereRaw(
      `(period = 'month' and start_date < :end
        or period = 'day' and start_date < :start
        or period = 'day' and start_date >= :end)`,
      { start, end },
    );
}

/** Returns `{ groups, recordCount, amount }`, with one group per label, largest first. */
export async function sumByLabel(context, metric, range) {
  const groups = await selectTotals(context, metric, range)
    .select('label', 'detail')
    .sum({ recordCount: 'recordCount', amount: 'amount' })
    .groupBy('label', 'detail')
    .havingRaw('sum(record_count) > 0')
    .orderBy([{ column: 'amount', order: 'desc' }, 'label']);
  const sumGroups = (key) => groups.reduce((total, group) => total + group[key], 0);
  return { groups, recordCount: sumGroups('recordCount'), amount: sumGroups('amount') };
}

/** Returns a Map from YYYY-MM to the month's amount. */
export async function sumByMonth(context, metric, range) {
  const { database } = context;
  const months = await selectTotals(context, metric, range)
    .select(database.raw("to_char(start_date, 'YYYY-MM') as month, sum(amount)::bigint as amount"))
    .groupBy('month');
  return new Map(months.map(({ month, amount }) => [month, amount]));
}

/** Merges the rows that share a key. It is one statement, so no reader sees a partial total. */
export function compactReportTotals({ database }) {
  return database.raw(`
    with removed_rows as (
      delete from report_totals
      where (metric, period, start_date, label, detail) in (
        select metric, period, start_date, label, detail from report_totals
        group by 1, 2, 3, 4, 5 having count(*) > 1
      )
      returning *
    )
    insert into report_totals
    select metric, period, start_date, label, detail, sum(record_count), sum(amount) from removed_rows
    group by 1, 2, 3, 4, 5
    having sum(record_count) <> 0 or sum(amount) <> 0
  `);
}
