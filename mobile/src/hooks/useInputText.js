import { useState } from 'react';

/**
 * Returns `[text, setText]`, a local copy of `value`. Inside a Modal, a `value` held by the screen arrives one
 * commit after the keystroke; until then TextInput would restore the old text and move the cursor.
 */
export function useInputText(value) {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return [text, setText];
}
