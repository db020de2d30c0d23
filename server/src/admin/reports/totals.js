// Reads daily_totals, which database triggers keep equal to the records. Its migration lists the
// metrics.
import { matchDateRange } from '../lists/filters.js';

function selectTotals({ database }, metric, range) {
  return database('dailyTotals').where({ metric }).where(matchDateRange('localDate', range));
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
  const days = selectTotals(context, metric, range)
    .select('localDate')
    .sum({ amount: 'amount' })
    .groupBy('localDate');
  const months = await database
    .from(days.as('days'))
    .select(database.raw("to_char(local_date, 'YYYY-MM') as month, sum(amount)::bigint as amount"))
    .groupBy('month');
  return new Map(months.map(({ month, amount }) => [month, amount]));
}

/** Merges the rows that share a key. It is one statement, so no reader sees a partial total. */
export function compactDailyTotals({ database }) {
  return database.raw(`
    with removed_rows as (
      delete from daily_totals
      where (metric, local_date, label, detail) in (
        select metric, local_date, label, detail from daily_totals
        group by 1, 2, 3, 4 having count(*) > 1
      )
      returning *
    )
    insert into daily_totals
    select metric, local_date, label, detail, sum(record_count), sum(amount) from removed_rows
    group by 1, 2, 3, 4
    having sum(record_count) <> 0 or sum(amount) <> 0
  `);
}
