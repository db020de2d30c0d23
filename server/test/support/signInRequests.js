export function postCodeRequest(server, email) {
  return server.api.post('/sign-in-codes').send({ email });
}

/** Returns the sign-in code in the newest message. */
export function readSignInCode({ mailbox }) {
  const { text } = mailbox.getMessages().at(-1);
  return text.match(/^\d{6}$/m)[0];
}

/** Requests a sign-in code over HTTP, delivers its e-mail, and returns the code. */
export async function receiveSignInCode(server, email) {
  await postCodeRequest(server, email).expect(204);
  await server.runJobs();
  return readSignInCode(server);
}

export function getOtherCode(code) {
  return code === '000000' ? '000001' : '000000';
}

export function postSession(server, credentials) {
  return server.api.post('/sessions').send(credentials);
}
