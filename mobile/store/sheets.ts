import { create } from 'zustand';

const useSheetStore = create(() => ({ openCount: 0 }));

/** Counts a sheet as open, and returns the function that uncounts it. */
export function registerOpenSheet(): () => void {
  useSheetStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
  return () => useSheetStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
}

export function useHasOpenSheet(): boolean {
  return useSheetStore((state) => state.openCount > 0);
}
