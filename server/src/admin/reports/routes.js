import { EQUIPMENT_STATUS_LABELS, PICKUP_STATUS_LABELS } from '@respruce/rules';
import { sendCsv } from '../../csv/sendCsv.js';
import { autoCloseOverdueShifts } from '../../features/shifts/service.js';
import { INVALID_REQUEST, Problem } from '../../http/problems.js';
import { fetchListPage } from '../lists/paging.js';
import { createSectionRouter } from '../sectionRouter.js';
import { listPresetRanges, readReportRange } from './dateRanges.js';
import { CSV_EXPORTS } from './exports.js';
import { selectEquipmentRows, selectHoursByPerson, selectPickupRows } from './queries.js';
import { sumByLabel } from './totals.js';

// A report loads its details only when its `metric` has records in the range.
const REPORTS = [
  {
    label: 'Hours',
    path: '/reports',
    view: 'reports/hours',
    metric: 'minutes_by_role',
    loadDetails: async (context, range, request) => ({
      page: await fetchListPage(request, selectHoursByPerson(context, range)),
    }),
  },
  {
    label: 'Items',
    path: '/reports/items',
    view: 'reports/items',
    metric: 'items_by_site',
    loadDetails: async (context, range) => ({
      categoryTotals: await sumByLabel(context, 'items_by_category', range),
    }),
  },
  {
    label: 'Pickups',
    path: '/reports/pickups',
    view: 'reports/pickups',
    metric: 'pickups_by_status',
    loadDetails: async (context, range, request) => ({
      statusLabels: PICKUP_STATUS_LABELS,
      page: await fetchListPage(request, selectPickupRows(context, range)),
    }),
  },
  {
    label: 'Equipment',
    path: '/reports/equipment',
    view: 'reports/equipment',
    metric: 'equipment_by_status',
    loadDetails: async (context, range, request) => ({
      statusLabels: EQUIPMENT_STATUS_LABELS,
      fulfilledTotals: await sumByLabel(context, 'fulfilled_by_item_type', range),
      page: await fetchListPage(request, selectEquipmentRows(context, range)),
    }),
  },
];

function buildLink(label, path, { from, to }) {
  return { label, href: `/admin${path}?${new URLSearchParams({ from, to })}` };
}

export function createReportAdminRouter(context) {
  const router = createSectionRouter();

  for (const { label, path, view, metric, loadDetails } of REPORTS) {
    router.get(path, async (request, response) => {
      const now = context.clock.now();
      const range = readReportRange(request, now);
      await autoCloseOverdueShifts(context);
      const totals = await sumByLabel(context, metric, range);
      response.render(view, {
        dateRange: range,
        totals,
        currentLink: buildLink(label, path, range),
        reportLinks: REPORTS.map((report) => buildLink(report.label, report.path, range)),
        presetLinks: listPresetRanges(now).map((preset) => buildLink(preset.label, path, preset)),
        ...(totals.recordCount > 0 && (await loadDetails(context, range, request))),
      });
    });
  }

  for (const [name, createExport] of Object.entries(CSV_EXPORTS)) {
    router.get(`/reports/${name}.csv`, async (request, response) => {
      const range = readReportRange(request, context.clock.now());
      if (range.error) throw new Problem({ ...INVALID_REQUEST, title: range.error });
      await autoCloseOverdueShifts(context);
      const { columns, records } = await createExport(context, range);
      const fileName = `${name}_${range.from || 'earliest'}_${range.to || 'latest'}.csv`;
      await sendCsv(response, fileName, columns, records);
    });
  }

  return router;
}
