import { randomUUID } from 'node:crypto';

export function postQuestion(server, question, { deviceId = randomUUID(), ...position } = {}) {
  return server.api
    .post('/assistant')
    .set('X-Device-Id', deviceId)
    .send({ question, ...position });
}

export async function getReply(server, question, options) {
  return (await postQuestion(server, question, options).expect(200)).body;
}
