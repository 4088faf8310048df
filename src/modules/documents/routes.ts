export type DocumentRoutes = {
  /** Without `folderId`, the top level. */
  Documents: { folderId?: string };
  DocumentDetail: { documentId: string };
  OfflineDownloads: undefined;
};
