/** Requests a sign-in code over HTTP, delivers its e-mail, and returns the code. */
export async function receiveSignInCode(server, email) {
  await server.api.post('/sign-in-codes').send({ email }).expect(204);
  await server.runJobs();
  const [code] = server.mailbox
    .getMessages()
    .at(-1)
    .text.match(/^\d{6}$/m);
  return code;
}

export function getOtherCode(code) {
  return code === '000000' ? '000001' : '000000';
}

export function postSession(server, credentials) {
  return server.api.post('/sessions').send(credentials);
}
