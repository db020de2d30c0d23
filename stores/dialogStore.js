import { create } from 'zustand';

export const useDialogStore = create(() => ({ openCount: 0 }));

/** Counts a dialog as open until the returned function is called. */
export function registerOpenDialog() {
  useDialogStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
  return () => useDialogStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
}
