import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutboxItems } from '../../../api/outbox';
import { Badge } from '../../../components/Badge';
import { NavigationRow } from '../../../components/lists/NavigationRow';
import { formatNumber } from '../../../i18n/format-numbers';
import { needsAttention } from '../../../offline/outbox-item';

export function UnsentChangesRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useOutboxItems();
  const rowProps = { title: t('sync.title'), onPress: () => navigation.navigate('UnsentChanges') };
  if (items.length === 0) {
    return (
      <NavigationRow
        {...rowProps}
        icon="cloud-done"
        tone="success"
        subtitle={t('sync.emptyTitle')}
      />
    );
  }

  const hasFailure = items.some(needsAttention);
  const tone = hasFailure ? 'danger' : 'warning';
  return (
    <NavigationRow
      {...rowProps}
      icon="cloud-upload"
      tone={tone}
      subtitle={hasFailure ? t('sync.attentionSection') : t('sync.pending')}
      trailing={<Badge label={formatNumber(items.length)} tone={tone} />}
    />
  );
}
