import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@respruce/rules';
import { insertApplication } from '../../src/features/applications/queries.js';
import { hashRequestBody } from '../../src/http/idempotency.js';

const APPLICATIONS = [
  {
    ageHours: 5,
    displayName: 'Hannah Doucette',
    email: 'hannah@example.org',
    role: 'volunteer',
    message:
      "I'm a senior at Westbrook High and I've built two PCs. I need 40 service hours by June, and I can come on Saturdays.",
  },
  {
    ageHours: 31,
    displayName: 'Samuel Ndayishimiye',
    email: 'samuel@example.org',
    role: 'member',
    message:
      'I run an after-school homework club in Lewiston. We have 22 students and four working laptops.',
  },
  {
    ageHours: 70,
    displayName: 'Lorraine Fickett',
    email: 'lorraine@example.org',
    role: 'volunteer',
    message: 'Retired from 30 years of hospital IT. Weekday mornings suit me, and I have a truck.',
  },
];

export async function loadSampleApplications(context) {
  for (const { ageHours, ...application } of APPLICATIONS) {
    await insertApplication(context, {
      ...application,
      id: randomUUID(),
      requestHash: hashRequestBody(application),
      createdAt: new Date(context.clock.now() - ageHours * HOUR_MS),
    });
  }
}
