import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { createStyles } from '../../theme';

/** Reports a press instead of closing the sheet, so that the sheet can ask first. */
export function SheetBackdrop({
  onPress,
  style,
  ...backdropProps
}: BottomSheetBackdropProps & { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      pressBehavior="none"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      style={[style, styles.backdrop]}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onPress}
        style={styles.button}
      />
    </BottomSheetBackdrop>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  button: { flex: 1 },
}));
