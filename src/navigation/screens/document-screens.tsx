import { DocumentDetailScreen } from '../../modules/documents/DocumentDetailScreen';
import { DocumentsScreen } from '../../modules/documents/DocumentsScreen';
import { FolderFormScreen } from '../../modules/documents/FolderFormScreen';
import { MoveDocumentScreen } from '../../modules/documents/MoveDocumentScreen';
import { MoveFolderScreen } from '../../modules/documents/MoveFolderScreen';
import { OfflineDownloadsScreen } from '../../modules/documents/OfflineDownloadsScreen';
import { SharedDocumentsScreen } from '../../modules/documents/SharedDocumentsScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../stack';

export const documentScreens = (
  <>
    <Stack.Screen
      name="Documents"
      component={DocumentsScreen}
      getId={({ params }) => params.folderId ?? 'top-level'}
    />
    <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
    <Stack.Screen name="SharedDocuments" component={SharedDocumentsScreen} />
    <Stack.Screen name="OfflineDownloads" component={OfflineDownloadsScreen} />
    <Stack.Screen name="FolderForm" component={FolderFormScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen
      name="MoveDocument"
      component={MoveDocumentScreen}
      options={FORM_SCREEN_OPTIONS}
    />
    <Stack.Screen name="MoveFolder" component={MoveFolderScreen} options={FORM_SCREEN_OPTIONS} />
  </>
);
