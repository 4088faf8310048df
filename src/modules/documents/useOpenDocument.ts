import { useNavigation } from '@react-navigation/native';
import type { Document } from '../../api/documents/document-queries';
import { useIsOnline } from '../../api/scope';
import { useOfflineCopy } from './useOfflineCopy';

/** Returns a function that opens the current version or, without a connection, the saved one. */
export function useOpenDocument(document: Document): () => void {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { copy } = useOfflineCopy(document.id, document);
  const { storageKey, mime, sizeBytes } = copy && !isOnline ? copy : document;
  return () =>
    navigation.navigate('FileViewer', {
      file: { name: document.name, storageKey, mime, sizeBytes },
    });
}
