import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDomains } from '../../api/domains';
import { useOutboxItems } from '../../api/outbox';
import { useAccount } from '../../api/scope';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { CardList } from '../../components/lists/CardList';
import { ListRow } from '../../components/lists/ListRow';
import { Screen } from '../../components/screen/Screen';
import type { UnsentResource, UnsentResources } from '../../components/sync/unsent-resource';
import { Text } from '../../components/Text';
import { useDomainSelection } from '../../contexts/domain';
import { useNow } from '../../hooks/useNow';
import { needsAttention, type OutboxItem } from '../../offline/outbox-item';
import { CommentResolution } from './components/CommentResolution';
import { ItemResolution } from './components/ItemResolution';
import { buildItemCaption } from './describe-item';

const DEFAULT_RESOURCE: UnsentResource = { icon: 'cloud-upload', tone: 'neutral' };

function isWaiting(item: OutboxItem): boolean {
  return item.state === 'pending' && !needsAttention(item);
}

export function UnsentChangesScreen({ resources }: { resources: UnsentResources }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const now = useNow();
  const items = useOutboxItems();
  const { data: domains } = useDomains();
  const { currentDomain } = useDomainSelection();
  const waitingItems = items.filter(isWaiting);

  function renderItem(item: OutboxItem): ReactElement {
    const { icon, tone, getRecoveryAction } = resources[item.resourceType] ?? DEFAULT_RESOURCE;
    const isInCurrentDomain = item.domainId === currentDomain?.id;
    const isRejectedComment = item.resourceType === 'comment' && item.state === 'rejected';
    const otherDomain = isInCurrentDomain
      ? undefined
      : domains?.find((domain) => domain.id === item.domainId);
    return (
      <>
        <ListRow
          title={item.title}
          subtitle={buildItemCaption(item, now, otherDomain?.name)}
          leading={<IconTile icon={icon} tone={needsAttention(item) ? 'danger' : tone} />}
          trailing={isWaiting(item) && <Icon name="time-outline" />}
        />
        {isRejectedComment && <CommentResolution key={item.id} item={item} />}
        {!isRejectedComment && !isWaiting(item) && (
          <ItemResolution
            item={item}
            recoveryAction={
              isInCurrentDomain ? getRecoveryAction?.({ item, account, navigation }) : undefined
            }
          />
        )}
      </>
    );
  }

  return (
    <Screen title={t('sync.title')}>
      <CardList
        query={{ status: 'ready', refetch: async () => account.worker.resume() }}
        sections={[
          {
            key: 'attention',
            header: { title: t('sync.attentionSection'), color: 'danger' },
            items: items.filter(needsAttention),
          },
          {
            key: 'blocked',
            header: { title: t('sync.blockedSection') },
            items: items.filter((item) => item.state === 'blocked'),
          },
          {
            key: 'waiting',
            header: { title: t('sync.pending'), detail: String(waitingItems.length) },
            items: waitingItems,
          },
        ]}
        renderItem={renderItem}
        empty={{
          icon: 'cloud-done-outline',
          title: t('sync.emptyTitle'),
          message: t('sync.emptyMessage'),
        }}
        footer={
          waitingItems.length > 0 && (
            <Text variant="caption" color="textMuted">
              {t('sync.footer')}
            </Text>
          )
        }
      />
    </Screen>
  );
}
