import { useState } from 'react';
import type { z } from 'zod';

const KEY_PREFIX = 'platemark.dashboard.v1.';

/** State that this browser remembers. A stored value that fails `schema` gives `defaultValue`. */
export function usePreference<Value>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): [Value, (value: Value) => void] {
  const [value, setValue] = useState(() => {
    try {
      return schema.parse(JSON.parse(localStorage.getItem(KEY_PREFIX + name) ?? 'null'));
    } catch {
      return defaultValue;
    }
  });

  function storeValue(newValue: Value): void {
    setValue(newValue);
    localStorage.setItem(KEY_PREFIX + name, JSON.stringify(newValue));
  }

  return [value, storeValue];
}
