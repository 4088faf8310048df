import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '../../api/limits';
import { useDraft } from '../../hooks/useDraft';
import { createStyles, sizes, spacing } from '../../theme';
import { Field } from '../forms/Field';
import { Input } from '../forms/Input';
import { IconButton } from '../IconButton';

interface ComposerProps {
  /** The unsent text is stored under this key. */
  draftKey: string;
  label: string;
  leading?: ReactNode;
  /** Tints the field like an internal note, so that it can't be mistaken for a reply. */
  isInternal?: boolean;
  /** Resolves to whether the text was saved. If not, it stays in the field. */
  onSend: (text: string) => Promise<boolean>;
}

export function Composer({
  draftKey,
  label,
  leading,
  isInternal,
  onSend,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useDraft(draftKey);
  const isSendingRef = useRef(false);
  const trimmedText = text.trim();
  const isTooLong = trimmedText.length > LIMITS.longTextLength;

  async function handleSend(): Promise<void> {
    if (isSendingRef.current) {
      return;
    }
    isSendingRef.current = true;
    if (await onSend(trimmedText)) {
      setText('');
    }
    isSendingRef.current = false;
  }

  return (
    <Field
      error={isTooLong ? t('common.form.tooLong', { limit: LIMITS.longTextLength }) : undefined}
    >
      <View style={styles.row}>
        {leading}
        <Input
          multiline
          aria-label={label}
          placeholder={label}
          value={text}
          onChangeText={setText}
          style={[styles.input, isInternal && styles.internal]}
        />
        <IconButton
          icon="arrow-up-circle"
          size={40}
          color="accent"
          label={t('comments.send')}
          isDisabled={trimmedText === '' || isTooLong}
          onPress={handleSend}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  internal: { borderColor: colors.warning, backgroundColor: colors.warningTint },
}));
