import { readFileSync } from 'node:fs';
import { createPhoneNetwork } from '../../dev/createPhoneNetwork';

test("a development phone receives links with the computer's hostname, not localhost", async () => {
  const httpAdapter = async () => ({ data: '{"coverUrl":"http://localhost:4000/files/1"}' });
  const network = createPhoneNetwork({ httpAdapter }, { hostname: 'computer.test', port: '4000' });

  const { data } = await network.httpAdapter({});

  expect(JSON.parse(data)).toEqual({ coverUrl: 'http://computer.test:4000/files/1' });
});

// Metro answers 404 for a dynamic import outside its project root, and the app does not start.
test('the development entry has no dynamic import from outside dev/', () => {
  const source = readFileSync(require.resolve('../../dev/index.js'), 'utf8');

  expect(source).not.toMatch(/import\('(?!\.\/)/);
});
