import { create } from 'zustand';
import type { DocumentSort } from '../../api/documents/document-queries';

interface SortState {
  sort: DocumentSort;
  setSort: (sort: DocumentSort) => void;
}

/** The order of files, which every folder's screen shares. */
export const useDocumentSort = create<SortState>((setState) => ({
  sort: 'updated',
  setSort: (sort) => setState({ sort }),
}));
