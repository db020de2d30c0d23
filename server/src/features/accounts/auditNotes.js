/**
 * Removes what staff wrote in the audit log about a person and their requests. Each entry keeps
 * its one-line summary, so the log still shows which staff member did what.
 */
export async function clearAuditNotes({ database }, { id: userId, email }) {
  const recordQueries = {
    '/admin/people/applications/': database('applications').where({ email }),
    '/admin/pickups/': database('pickups').where({ userId }),
    '/admin/documents/': database('documents').where({ userId }),
    '/admin/equipment/': database('equipmentRequests').where({ userId }),
    '/admin/shifts/corrections/': database('correctionRequests').where({ userId }),
  };
  const paths = [`/admin/people/${userId}`];
  for (const [pathPrefix, query] of Object.entries(recordQueries)) {
    const ids = await query.pluck('id');
    paths.push(...ids.map((id) => pathPrefix + id));
  }
  await database('auditEntries').whereIn('path', paths).update({ note: null });
}
