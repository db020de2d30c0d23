import { Router } from 'express';
import { generateAnswer } from './generateAnswer.js';
import { consumeQuestion } from './quota.js';

export function createAssistantRouter(context) {
  const router = Router();

  router.post('/assistant', async (request, response) => {
    const { question, lat, lng } = request.body;
    const remainingQuestionCount = await consumeQuestion(context, {
      deviceId: request.get('X-Device-Id'),
      ipAddress: request.ip,
    });
    const position = lat === undefined || lng === undefined ? null : { lat, lng };
    const { answer, locationIds, topics } = await generateAnswer(context, { question, position });
    response.json({ answer, locationIds, topics, remainingQuestionCount });
  });

  return router;
}
