import { deleteExpiredUploads } from './imports/uploads.js';
import { compactReportTotals } from './reports/totals.js';

export const adminJobs = [
  { name: 'compact_report_totals', schedule: '40 * * * *', run: compactReportTotals },
  { name: 'delete_expired_import_uploads', schedule: '30 * * * *', run: deleteExpiredUploads },
  {
    name: 'delete_expired_admin_sessions',
    schedule: '20 * * * *',
    // express-session sets the expiry from the system time, not from context.clock.
    run: ({ database }) => database('adminSessions').where('expire', '<', new Date()).delete(),
  },
];
