import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApprovals } from '../../../api/approvals';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { formatListCount } from '../../../components/lists/list-entries';
import { ListRow } from '../../../components/lists/ListRow';
import { createStyles } from '../../../theme';

export function ApprovalsCard(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const approvals = useApprovals();
  if (approvals.items.length === 0) {
    return null;
  }

  const breakdown = (
    [
      ['claimCount', approvals.claims],
      ['processCount', approvals.processes],
    ] as const
  )
    .filter(([, list]) => list.items.length > 0)
    .map(([key, list]) =>
      t(`approvals.${key}`, { count: list.items.length, total: formatListCount(list) }),
    );
  return (
    <Card style={styles.card}>
      <ListRow
        title={t('approvals.waiting', { total: formatListCount(approvals) })}
        titleColor="accent"
        isEmphasized
        subtitle={breakdown.join(', ')}
        leading={<Icon name="checkmark-done-circle" size={40} color="accent" />}
        hasChevron
        onPress={() => navigation.navigate('Approvals')}
      />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderColor: colors.accentTint, backgroundColor: colors.accentTint },
}));
