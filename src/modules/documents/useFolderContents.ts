import { useEffect, useEffectEvent } from 'react';
import {
  useFolderDocuments,
  type Document,
  type DocumentSort,
} from '../../api/documents/document-queries';
import { useFolders, type Folder } from '../../api/documents/folder-queries';
import type { ListResult } from '../../api/lists';
import { useResourceOutboxItems } from '../../api/outbox';
import type { Synced } from '../../offline/pending-overlay';

interface FolderContents {
  subfolders: Synced<Folder>[];
  /** Its state covers the folder list too. */
  documents: ListResult<Document>;
}

export function useFolderContents(folderId: string | null, sort: DocumentSort): FolderContents {
  const folders = useFolders();
  const documents = useFolderDocuments(folderId, sort);
  const isUnsent = useResourceOutboxItems('folder').some(
    (item) => item.recordId === folderId && item.effect === 'create',
  );

  // The server answers 404 for a folder until its create is sent, and the list must then be fetched.
  const refetchMissingList = useEffectEvent(() => {
    if (documents.status === 'missing') {
      void documents.refetch();
    }
  });
  useEffect(() => {
    if (!isUnsent) {
      refetchMissingList();
    }
  }, [isUnsent]);

  const { status, failure } = folders.status === 'ready' ? documents : folders;
  return {
    subfolders: folders.items.filter((folder) => folder.parentId === folderId),
    documents: {
      ...documents,
      status: isUnsent ? 'ready' : status,
      failure,
      refetch: () => Promise.all([folders.refetch(), documents.refetch()]),
    },
  };
}
