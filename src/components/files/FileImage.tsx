import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { FileLocator } from '../../api/files/file-info';
import { useFileUri } from '../../api/files/file-queries';

/** Covers its parent with a stored image once that has loaded. */
export function FileImage({ file }: { file: FileLocator }): ReactElement | null {
  const { data: uri } = useFileUri(file);
  // expo-image's disk cache would keep a copy after a sign-out.
  return uri ? (
    <Image
      accessibilityLabel={file.name}
      source={{ uri }}
      cachePolicy="memory"
      recyclingKey={file.storageKey}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
