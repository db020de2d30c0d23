export function useEventReminderSync() {}
