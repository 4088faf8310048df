import { useState } from 'react';

/** Keeps a record after it has disappeared, so that its open form doesn't lose the typed text. */
export function useLastDefined<Value extends object>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
