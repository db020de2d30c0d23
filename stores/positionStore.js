import { create } from 'zustand';

/** The latest position, shared between screens. It is never written to storage. */
export const usePositionStore = create(() => ({ position: null }));
