import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Member, Presence } from '../../../api/directory';
import { Badge } from '../../../components/Badge';
import { MemberAvatar } from '../../../components/MemberAvatar';
import { Text } from '../../../components/Text';
import { spacing, type Tone } from '../../../theme';

const PRESENCE_TONES: Record<Presence, Tone> = {
  available: 'success',
  busy: 'danger',
  away: 'warning',
  off: 'neutral',
};

export function PersonSummary({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { userId, displayName, presence, active } = member;
  return (
    <View style={styles.summary}>
      <MemberAvatar userId={userId} size={88} />
      <Text role="heading" variant="title" isCentered selectable>
        {displayName}
      </Text>
      {active ? (
        <Badge label={t(`common.presence.${presence}`)} tone={PRESENCE_TONES[presence]} />
      ) : (
        <Badge label={t('people.formerMember')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
