import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { createStyles, radius, spacing } from '../../theme';
import { Button, type Action } from '../Button';
import { useDiscardConfirmation } from '../forms/useDiscardConfirmation';
import { Text } from '../Text';
import { useOpenSheetRegistration } from './open-sheets';
import { IsInSheetContext } from './sheet-context';
import { SheetBackdrop } from './SheetBackdrop';

const ANIMATION_CONFIG = { duration: 220 };
const TALL_SNAP_POINTS = ['90%'];

export interface SheetProps {
  title: string;
  onClose: () => void;
}

interface SheetFrameProps extends SheetProps {
  isTall?: boolean;
  /** The sheet has unsaved input: it can't be dragged shut, and asks before it closes. */
  isDirty?: boolean;
  action?: Action;
}

// VoiceOver ignores only the siblings of a modal view, and this view is a sibling of the screens.
function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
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
  isDirty = false,
  action,
  children,
}: PropsWithChildren<SheetFrameProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const confirmDiscard = useDiscardConfirmation();

  useOpenSheetRegistration(isDirty);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    // Without this, a sheet that is unmounted before its opening animation starts stays in the portal.
    return () => modal?.dismiss();
  }, []);

  // onDismiss also fires after an unmounted sheet's exit animation, when another may be open.
  function handleDismiss(): void {
    if (modalRef.current) {
      onClose();
    }
  }

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      handleDismiss();
    }
  }
  useBackButton(requestClose);

  // A ref keeps renderBackdrop stable, since a new function would remount the backdrop.
  const requestCloseRef = useRef<typeof requestClose>(null);
  useImperativeHandle(requestCloseRef, () => requestClose);
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} onPress={() => requestCloseRef.current?.()} />
    ),
    [],
  );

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
      enablePanDownToClose={!isDirty}
      containerComponent={SheetContainer}
      backdropComponent={renderBackdrop}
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
          onAccessibilityEscape={requestClose}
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
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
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
