import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

/** `text` follows each keystroke, and `debouncedText` follows once typing pauses for `delayMs`. */
export function useDebouncedText(delayMs: number) {
  const [text, setText] = useState('');
  const [debouncedText, setDebouncedText] = useState('');
  const scheduleUpdate = useMemo(() => debounce(setDebouncedText, delayMs), [delayMs]);
  useEffect(() => scheduleUpdate.cancel, [scheduleUpdate]);

  function changeText(nextText: string) {
    setText(nextText);
    scheduleUpdate(nextText);
  }

  function clearText() {
    changeText('');
    scheduleUpdate.flush();
  }

  return { text, debouncedText, changeText, clearText };
}
