export const QUESTION_LIMIT_REACHED = {
  status: 429,
  code: 'question_limit_reached',
  title: "This device has asked all of today's questions.",
};
