import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Process } from '../../../api/processes/process-queries';
import { MemberAvatar } from '../../../components/MemberAvatar';
import { ProcessStatusBadge } from '../../../components/processes/ProcessStatusBadge';
import { Text } from '../../../components/Text';
import { useDirectory } from '../../../contexts/domain';
import { formatDay } from '../../../i18n/format-dates';
import { spacing } from '../../../theme';
import { joinCaption } from '../../../utils/text';

export function ProcessHeading({ process }: { process: Process }): ReactElement {
  const { t } = useTranslation();
  const name = useDirectory().getMemberName(process.startedBy);
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" style={styles.text}>
          {process.name}
        </Text>
        <ProcessStatusBadge process={process} />
      </View>
      <View style={styles.starterRow}>
        <MemberAvatar userId={process.startedBy} size={24} />
        <Text variant="caption" color="textMuted" style={styles.text}>
          {joinCaption(t('processes.startedBy', { name }), formatDay(process.createdAt))}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingHorizontal: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  starterRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
