import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isImage, type FileInfo } from '../../api/files/file-info';
import { usePendingUpload } from '../../api/files/file-queries';
import { createStyles, radius, spacing, toneColors } from '../../theme';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Touchable } from '../Touchable';
import { getFileAppearance } from './file-appearance';
import { FileImage } from './FileImage';

export const THUMBNAIL_SIZES = {
  small: { width: 48, height: 60 },
  large: { width: 88, height: 112 },
};

/** A preview of a file, which opens the viewer. */
export function FileThumbnail({
  file,
  size = 'large',
}: {
  file: FileInfo;
  size?: keyof typeof THUMBNAIL_SIZES;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const fraction = usePendingUpload(file.storageKey)?.fraction;
  const { icon, tone } = getFileAppearance(file);
  return (
    <Touchable
      aria-label={t('files.open', { name: file.name })}
      onPress={() => navigation.navigate('FileViewer', { file })}
      style={[styles.thumbnail, THUMBNAIL_SIZES[size]]}
    >
      <Icon name={icon} size={26} color={toneColors[tone].foreground} />
      {isImage(file) && <FileImage file={file} />}
      {fraction !== undefined && (
        <View style={styles.progress}>
          <ProgressBar label={t('files.uploading')} fraction={fraction} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  thumbnail: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  progress: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
  },
}));
