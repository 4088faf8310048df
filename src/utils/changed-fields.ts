/** Returns the fields of `values` that differ from `initialValues`, compared as JSON. */
export function getChangedFields<Values extends object>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const key in values) {
    if (JSON.stringify(values[key]) !== JSON.stringify(initialValues[key])) {
      changes[key] = values[key];
    }
  }
  return changes;
}

export function hasChanges(changes: object): boolean {
  return Object.keys(changes).length > 0;
}
