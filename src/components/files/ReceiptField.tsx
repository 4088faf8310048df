import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FileInfo } from '../../api/files/file-info';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { Field, type FieldProps } from '../forms/Field';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FilePickerSheet } from './FilePickerSheet';
import { FileThumbnail, THUMBNAIL_SIZES } from './FileThumbnail';

interface ReceiptFieldProps extends FieldProps {
  receipts: FileInfo[];
  maxCount: number;
  onChange: (receipts: FileInfo[]) => void;
}

export function ReceiptField({
  receipts,
  maxCount,
  onChange,
  ...fieldProps
}: ReceiptFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Field {...fieldProps}>
      <View style={styles.row}>
        {receipts.map((receipt) => (
          <View key={receipt.storageKey}>
            <FileThumbnail file={receipt} />
            <Touchable
              aria-label={t('files.remove', { name: receipt.name })}
              onPress={() => onChange(receipts.filter((other) => other !== receipt))}
              style={styles.removeTarget}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={16} color="onToast" />
              </View>
            </Touchable>
          </View>
        ))}
        {receipts.length < maxCount && (
          <Touchable
            aria-label={t('files.addReceipt')}
            onPress={() => setIsPicking(true)}
            style={styles.addTile}
          >
            <Icon name="camera" size={26} color="accent" />
            <Text variant="caption" weight="semibold" color="accent">
              {t('common.add')}
            </Text>
          </Touchable>
        )}
      </View>
      {isPicking && (
        <FilePickerSheet
          title={t('files.addReceipt')}
          purpose="receipt"
          maxCount={maxCount - receipts.length}
          onPicked={(files) => onChange([...receipts, ...files])}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  addTile: {
    ...THUMBNAIL_SIZES.large,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  removeTarget: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.toast,
  },
}));
