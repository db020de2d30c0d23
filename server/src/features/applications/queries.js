import { insertRowIfAbsent } from '../../database/rows.js';

export function findApplication({ database }, id) {
  return database('applications').where({ id }).first();
}

export function insertApplication(context, application) {
  return insertRowIfAbsent(context, 'applications', application);
}

/** Decides the submitted applications that match `conditions`, and returns them. */
export function decideApplications({ database, clock }, conditions, decision) {
  return database('applications')
    .where(conditions)
    .where({ status: 'submitted' })
    .update({ ...decision, decidedAt: clock.now() })
    .returning('*');
}

export function moveApplications({ database }, previousEmail, email) {
  return database('applications').where({ email: previousEmail }).update({ email });
}

export function deleteApplications({ database }, email) {
  return database('applications').where({ email }).delete();
}
