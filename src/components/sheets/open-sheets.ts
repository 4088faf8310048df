import { createContext, useContext, useEffect } from 'react';
import { createStore, type StoreApi } from 'zustand';

interface OpenSheets {
  sheets: { isDirty: boolean }[];
}

export function createOpenSheetsStore(): StoreApi<OpenSheets> {
  return createStore<OpenSheets>(() => ({ sheets: [] }));
}

/** The sheets that are open within the nearest SheetProvider. */
export const OpenSheetsContext = createContext(createOpenSheetsStore());

export function useOpenSheetRegistration(isDirty: boolean): void {
  const store = useContext(OpenSheetsContext);
  useEffect(() => {
    const sheet = { isDirty };
    store.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
    return () =>
      store.setState(({ sheets }) => ({ sheets: sheets.filter((other) => other !== sheet) }));
  }, [store, isDirty]);
}
