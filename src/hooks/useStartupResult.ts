import { useEffect, useState } from 'react';

/**
 * Runs a memoized start-up step and returns its value once it has finished. A failure goes to the
 * error boundary, because the app must not continue without its stored data.
 */
export function useStartupResult<Value>(
  runStep: () => Promise<Value>,
): { value: Value } | undefined {
  const [result, setResult] = useState<{ value: Value } | { error: unknown }>();

  useEffect(() => {
    runStep().then(
      (value) => setResult({ value }),
      (error: unknown) => setResult({ error }),
    );
  }, [runStep]);

  if (result && 'error' in result) {
    throw result.error;
  }
  return result;
}
