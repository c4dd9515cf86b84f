import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/**
 * Returns `value` as of the last render in which the screen had focus, so that a list under the
 * camera does not sort its assets again on every save.
 */
export function useFocusedValue<Value extends object>(value: Value): Value {
  const [focusedValue, setFocusedValue] = useState(value);
  if (useIsFocused() && focusedValue !== value) {
    setFocusedValue(value);
  }
  return focusedValue;
}
