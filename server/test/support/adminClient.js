import supertest from 'supertest';
import { generateToken } from '../../src/secrets.js';
import { createUser } from '../factories/users.js';

const HTML_ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'", '#92': '\\' };

/** Returns the text of a page's main region, with each run of whitespace reduced to one space. */
export function getPageText(response) {
  return response.text
    .slice(response.text.indexOf('<main'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/&(#?\w+);/g, (entity, name) => HTML_ENTITIES[name] ?? entity)
    .replace(/\s+/g, ' ');
}

/** Returns the value of the first hidden field called `name`. */
export function getHiddenValue(response, name) {
  return new RegExp(`name="${name}" value="([^"]*)"`).exec(response.text)?.[1];
}

/** Creates a signed-out client that keeps cookies and adds the CSRF token to each form. */
export async function createAdminClient(server) {
  const agent = supertest.agent(server.url);
  const client = {
    agent,
    async refreshCsrfToken() {
      client.csrfToken = getHiddenValue(await agent.get('/admin/sign-in'), 'csrfToken');
    },
    get: (path) => agent.get(path),
    getText: async (path) => getPageText(await agent.get(path).expect(200)),
    /** Nested fields take their form names, as in `{ 'items[0][qty]': 2 }`. */
    post: (path, values = {}) =>
      agent
        .post(path)
        .type('form')
        .send({ csrfToken: client.csrfToken, ...values }),
    /** `files` maps field names to `{ content, fileName }`. */
    upload(path, files, values = {}) {
      const request = agent.post(path).field({ csrfToken: client.csrfToken, ...values });
      for (const [name, { content, fileName }] of Object.entries(files)) {
        request.attach(name, Buffer.from(content), fileName);
      }
      return request;
    },
  };
  await client.refreshCsrfToken();
  return client;
}

/** Creates a staff account and returns a signed-in client, with the account as `user`. */
export async function signInAsStaff(server, overrides = {}) {
  const password = generateToken();
  const profile = { displayName: 'Dana Thibodeau', role: 'staff', password, ...overrides };
  const user = await createUser(server, profile);
  const client = await createAdminClient(server);
  await client.post('/admin/sign-in', { email: user.email, password }).expect(303);
  await client.refreshCsrfToken();
  return Object.assign(client, { user });
}
