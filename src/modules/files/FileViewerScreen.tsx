import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isImage, isPdf } from '../../api/files/file-info';
import { useFileUri } from '../../api/files/file-queries';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import { useDeviceServices } from '../../device/device-services';
import { showErrorToast } from '../../hooks/toast';
import { spacing } from '../../theme';
import { ZoomableImage } from './components/ZoomableImage';
import type { FileRoutes } from './routes';

export function FileViewerScreen({
  route,
}: StaticScreenProps<FileRoutes['FileViewer']>): ReactElement {
  const { file } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { PdfView, shareFile } = useDeviceServices();
  const download = useFileUri(file);
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);
  const uri = download.data;

  if (download.status === 'loading') {
    return (
      <Screen title={file.name}>
        <View style={styles.progress}>
          <Text variant="headline" isCentered>
            {t('files.downloading')}
          </Text>
          <ProgressBar
            label={t('files.downloading')}
            fraction={download.transferredBytes / (file.sizeBytes || 1)}
          />
          <Button variant="text" label={t('common.cancel')} onPress={() => navigation.goBack()} />
        </View>
      </Screen>
    );
  }
  if (!uri) {
    return <FallbackScreen title={file.name} query={download} />;
  }

  const handleShare = (): Promise<void> => shareFile(uri, file.name).catch(showErrorToast);
  const Preview = isPdf(file) ? PdfView : ZoomableImage;
  return (
    <Screen
      title={file.name}
      headerRight={
        <IconButton icon="share-outline" label={t('files.share')} onPress={handleShare} />
      }
    >
      {(isPdf(file) || isImage(file)) && !hasPreviewFailed ? (
        <Preview uri={uri} label={file.name} onError={() => setHasPreviewFailed(true)} />
      ) : (
        <EmptyState
          icon="document-outline"
          title={t('files.noPreviewTitle')}
          message={t('files.noPreviewMessage')}
          action={{ label: t('files.openElsewhere'), onPress: handleShare }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
});
