import { createContext } from 'react';
import type { View } from 'react-native';

/** The views of the fields that currently show an error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

/** Returns the offset of the topmost field within `container`. */
export async function measureFirstFieldOffset(fields: Set<View>, container: View): Promise<number> {
  const offsets = await Promise.all(
    [...fields].map(
      (field) =>
        new Promise<number>((resolve) =>
          field.measureLayout(
            container,
            (_left, top) => resolve(top),
            () => resolve(0),
          ),
        ),
    ),
  );
  return Math.min(...offsets);
}
