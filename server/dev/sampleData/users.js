import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@respruce/rules';
import { generateBadgeCode } from '../../src/features/badges/codes.js';
import { hashPassword } from '../../src/features/sessions/passwords.js';

const ACCOUNTS_URL = new URL('../../../dev/accounts.json', import.meta.url);

const LOGIN_PROFILES = {
  volunteer: { displayName: 'Maya Levesque', role: 'volunteer' },
  member: { displayName: 'Owen Gagnon', role: 'member' },
  staff: { displayName: 'Dana Thibodeau', role: 'staff' },
  closed: { displayName: 'Chris Michaud', role: 'volunteer', accountStatus: 'closed' },
};

const OTHER_NAMES = [
  'Amina Warsame',
  'Theo Beal',
  'Linh Nguyễn',
  'Grace Sockalexis',
  'Mateo Peña',
  'Ruth Alley',
  'Jonah Cyr',
  'Priya Raman',
  'Walter Libby',
  'Josephine Ouellette-Farnsworth',
  'Eli Dyer',
  'Noor Haddad',
];

/** Returns `{ volunteer, member, staff, closed, others }`; the first four have test logins. */
export async function loadSampleUsers({ database, clock }) {
  async function insertUser(columns, ageDays) {
    const [user] = await database('users')
      .insert({
        accountStatus: 'active',
        badgeCode: generateBadgeCode(),
        createdAt: new Date(clock.now() - ageDays * DAY_MS),
        ...columns,
      })
      .returning('*');
    return user;
  }

  const accounts = JSON.parse(await readFile(ACCOUNTS_URL, 'utf8'));
  const users = { others: [] };
  for (const [key, { email, password }] of Object.entries(accounts)) {
    const passwordHash = await hashPassword(password);
    users[key] = await insertUser({ ...LOGIN_PROFILES[key], email, passwordHash }, 800);
  }
  for (const [index, displayName] of OTHER_NAMES.entries()) {
    const email = `${displayName.split(' ')[0].toLowerCase()}@example.org`;
    const role = index % 4 === 3 ? 'member' : 'volunteer';
    users.others.push(await insertUser({ displayName, email, role }, 400 + index * 25));
  }
  return users;
}
