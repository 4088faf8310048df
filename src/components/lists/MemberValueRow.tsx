import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDirectory } from '../../contexts/domain';
import { MemberAvatar } from '../MemberAvatar';
import { Text } from '../Text';
import { ValueRow } from './ValueRow';

interface MemberValueRowProps {
  label: string;
  userId: string | null;
  onPress?: () => void;
}

export function MemberValueRow({ userId, ...rowProps }: MemberValueRowProps): ReactElement {
  const { t } = useTranslation();
  const { getMemberName } = useDirectory();
  if (userId === null) {
    return (
      <ValueRow
        {...rowProps}
        icon="person-outline"
        value={t('common.unassigned')}
        valueColor="textMuted"
      />
    );
  }
  return (
    <ValueRow {...rowProps} icon="person-outline" value={getMemberName(userId)}>
      <MemberAvatar userId={userId} size={24} />
      <Text weight="medium" numberOfLines={1} style={styles.name}>
        {getMemberName(userId)}
      </Text>
    </ValueRow>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
