export type DocumentRoutes = {
  /** Without `folderId`, the top level. */
  Documents: { folderId?: string };
  DocumentDetail: { documentId: string };
  SharedDocuments: undefined;
  OfflineDownloads: undefined;
  /** Edits `folderId`, or creates a folder in `parentId` or at the top level. */
  FolderForm: { folderId?: string; parentId?: string };
  MoveDocument: { documentId: string };
  MoveFolder: { folderId: string };
};
