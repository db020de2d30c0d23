// Leaves time to return the default answer within the app's 10-second request timeout.
const COMPLETION_TIMEOUT_MS = 6000;
const MAX_COMPLETION_TOKENS = 400;
const MAX_ANSWER_LENGTH = 2000;

const INSTRUCTIONS = `You answer questions for Respruce, a Maine nonprofit that refurbishes donated electronics.
Reply in a few friendly sentences of plain text, using only the facts below.
Keep names, numbers, dates and times exactly as written. If the facts do not answer the question, say so.`;

async function requestCompletion({ baseUrl, model, apiKey }, question, facts) {
  const response = await fetch(`${baseUrl.replace(/\/$/, '')}/chat/completions`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
    },
    body: JSON.stringify({
      model,
      temperature: 0,
      max_tokens: MAX_COMPLETION_TOKENS,
      messages: [
        { role: 'system', content: `${INSTRUCTIONS}\n\nFacts:\n${facts}` },
        { role: 'user', content: question },
      ],
    }),
    signal: AbortSignal.timeout(COMPLETION_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`response status is ${response.status}`);

  const [choice] = (await response.json()).choices ?? [];
  const content = choice?.message?.content?.trim();
  if (!content || content.length > MAX_ANSWER_LENGTH || choice.finish_reason === 'length') {
    throw new Error('choices[0].message.content is empty, too long or truncated');
  }
  return content;
}

/** Has the operator's server word `defaultAnswer`. Returns it unchanged if none is set or it fails. */
export async function rewordAnswer({ config, logger }, question, defaultAnswer) {
  if (!config.assistant.baseUrl) return defaultAnswer;
  try {
    return await requestCompletion(config.assistant, question, defaultAnswer);
  } catch (error) {
    // A SyntaxError quotes the response body, which may repeat the question.
    const reason = error instanceof SyntaxError ? 'response body is not JSON' : error.message;
    logger.warn({ reason }, 'chat completion failed');
    return defaultAnswer;
  }
}
