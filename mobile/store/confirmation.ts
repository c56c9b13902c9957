import { create } from 'zustand';
import type { IconName } from '@/components/Icon';

interface ConfirmationOptions {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

interface Confirmation extends ConfirmationOptions {
  resolve(isConfirmed: boolean): void;
}

export const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({
  confirmation: null,
}));

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().confirmation?.resolve(isConfirmed);
  useConfirmationStore.setState({ confirmation: null });
}

/** Shows the confirm dialog, and resolves with the user's answer. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState({ confirmation: { ...options, resolve } }),
  );
}
