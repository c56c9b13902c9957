import type { Message } from '@inlay/core/api/messages';
import { create } from 'zustand';
import { useSessionStore } from '@/store/session';

/** A message that the server has not confirmed. `sendError` is null while it is being sent. */
export interface UnsentMessage extends Message {
  sendError: Error | null;
}

interface UnsentState {
  draftsByShiftId: Record<string, string>;
  /** Newest first. */
  messages: UnsentMessage[];
}

/** Outlives the thread's screen, so that leaving it loses no text. */
export const useUnsentStore = create<UnsentState>(() => ({ draftsByShiftId: {}, messages: [] }));

useSessionStore.subscribe(() => useUnsentStore.setState(useUnsentStore.getInitialState()));

export function setDraft(shiftId: string, text: string): void {
  useUnsentStore.setState(({ draftsByShiftId }) => ({
    draftsByShiftId: { ...draftsByShiftId, [shiftId]: text },
  }));
}

export function addUnsentMessage(message: Message): void {
  useUnsentStore.setState(({ messages }) => ({
    messages: [{ ...message, sendError: null }, ...messages],
  }));
}

export function setSendError(id: string, sendError: Error | null): void {
  useUnsentStore.setState(({ messages }) => ({
    messages: messages.map((message) => (message.id === id ? { ...message, sendError } : message)),
  }));
}

export function removeUnsentMessage(id: string): void {
  useUnsentStore.setState(({ messages }) => ({
    messages: messages.filter((message) => message.id !== id),
  }));
}
