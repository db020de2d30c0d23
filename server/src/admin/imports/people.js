import { DISPLAY_NAME_MAX_LENGTH, USER_ROLE_LABELS } from '@respruce/rules';
import { z } from 'zod';
import { splitIntoBatches } from '../../database/splitIntoBatches.js';
import { inviteUsers } from '../../features/accounts/service.js';
import { fields } from '../forms/fields.js';
import { parseFields } from '../forms/submitForm.js';
import { createDuplicateDetector } from './createDuplicateDetector.js';
import { EMAIL_COLUMN, loadUsersByEmail } from './emailColumn.js';

const COLUMNS = [
  {
    key: 'name',
    label: 'Name',
    aliases: ['Full name', 'Display name', 'First name'],
    example: 'Robin Pelletier',
    hint: 'As it should appear on the badge.',
  },
  {
    key: 'lastName',
    label: 'Last name',
    aliases: ['Surname'],
    isOptional: true,
    hint: 'Only if your sheet has First name in place of Name.',
  },
  { ...EMAIL_COLUMN, hint: 'They sign in with it.' },
  {
    key: 'role',
    label: 'Role',
    isOptional: true,
    example: 'Volunteer',
    hint: 'Volunteer, Member or Staff. Empty means Volunteer.',
  },
];

const ROW_SCHEMA = z.object({
  name: fields.line(DISPLAY_NAME_MAX_LENGTH),
  email: fields.email(),
  role: z.enum(Object.keys(USER_ROLE_LABELS), 'Write Volunteer, Member or Staff.'),
});

function parsePerson({ name, lastName, email, role }) {
  const fullName = name.endsWith(` ${lastName}`) ? name : `${name} ${lastName}`;
  return parseFields(ROW_SCHEMA, {
    name: fullName,
    email,
    role: role.toLowerCase() || 'volunteer',
  });
}

async function createRowPlanner(context, rows) {
  const usersByEmail = await loadUsersByEmail(context, rows);
  const detectDuplicate = createDuplicateDetector('e-mail address');

  return function planRow(values, rowNumber) {
    const { name, email, role } = parsePerson(values);
    const record = { displayName: name, email, role };
    const cells = [name, email, USER_ROLE_LABELS[role]];
    const skipReason = usersByEmail.has(email)
      ? 'Already has an account'
      : detectDuplicate(email, rowNumber, record);
    if (skipReason) return { status: 'skipped', cells, note: skipReason };
    return { status: 'new', cells, record, note: role === 'staff' ? 'Can use this site' : '' };
  };
}

export const peopleImporter = {
  key: 'people',
  label: 'People',
  description: 'Volunteers, members and staff',
  icon: 'account-group-outline',
  nouns: ['person', 'people'],
  format: 'CSV',
  columns: COLUMNS,
  previewHeaders: ['Name', 'E-mail', 'Role'],
  listPath: '/admin/people',
  canSendEmail: true,
  createRowPlanner,
  async saveRecords(transaction, people, { sendEmail }) {
    for (const batch of splitIntoBatches(people)) {
      await inviteUsers(transaction, batch, { sendEmail });
    }
  },
};
