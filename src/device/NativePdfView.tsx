import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';
import { createStyles } from '../theme';
import type { PdfViewProps } from './file-services';

export function NativePdfView({ uri, onError }: PdfViewProps): ReactElement {
  const styles = useStyles();
  return <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={styles.pdf} />;
}

const useStyles = createStyles((colors) => ({
  pdf: { flex: 1, backgroundColor: colors.background },
}));
