import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FileInfo } from '../../api/files/file-info';
import { spacing } from '../../theme';
import { FileThumbnail } from '../files/FileThumbnail';

interface ReceiptThumbnailsProps {
  receipts: FileInfo[];
  size: 'small' | 'large';
}

export function ReceiptThumbnails({ receipts, size }: ReceiptThumbnailsProps): ReactElement {
  return (
    <View style={styles.row}>
      {receipts.map((receipt) => (
        <FileThumbnail key={receipt.storageKey} file={receipt} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
