import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { t } from 'i18next';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { createStyles, radius, spacing } from '../../theme';
import { Button, type Action } from '../Button';
import { Text } from '../Text';
import { IsInSheetContext } from './sheet-context';

const ANIMATION_CONFIG = { duration: 220 };
const TALL_SNAP_POINTS = ['90%'];

export interface SheetProps {
  title: string;
  onClose: () => void;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={t('common.close')}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      style={[props.style, styles.backdrop]}
    />
  );
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`. It fits its content,
 * unless `isTall` fixes its height. Its content is rendered in a portal, outside the screen's contexts.
 */
export function Sheet({
  title,
  onClose,
  isTall,
  action,
  children,
}: PropsWithChildren<SheetProps & { isTall?: boolean; action?: Action }>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  useBackButton(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  // onDismiss also fires after an unmounted sheet's exit animation, when another may be open.
  function handleDismiss(): void {
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={ANIMATION_CONFIG}
      topInset={insets.top + spacing.lg}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      handleComponent={SheetHandle}
      backgroundComponent={null}
      style={styles.sheet}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {action && <Button variant="text" {...action} />}
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles((colors) => ({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    opacity: 0.5,
    backgroundColor: colors.controlBorder,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
