export const EVENT_ENDS_TOO_EARLY = {
  status: 422,
  code: 'event_ends_too_early',
  title: 'The event must end after it starts.',
};
export const EVENT_ENDED = {
  status: 422,
  code: 'event_ended',
  title: 'That time has already passed. Check the date.',
};
