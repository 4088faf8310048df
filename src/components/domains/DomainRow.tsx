import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Domain } from '../../api/domains';
import { useUnreadCount } from '../../api/notifications/notification-reads';
import { useDomainSelection } from '../../contexts/domain';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { ListRow } from '../lists/ListRow';
import { UnreadBadge } from '../notifications/UnreadBadge';

interface DomainRowProps {
  domain: Domain;
  /** Called instead of switching when `domain` is already open. */
  onPressCurrent: () => void;
  control?: ReactNode;
}

export function DomainRow({ domain, onPressCurrent, control }: DomainRowProps): ReactElement {
  const { t } = useTranslation();
  const { currentDomain, selectDomain } = useDomainSelection();
  const unreadCount = useUnreadCount(domain);
  const isCurrent = domain.id === currentDomain?.id;
  return (
    <ListRow
      role="radio"
      aria-checked={isCurrent}
      title={domain.name}
      subtitle={t(`common.roles.${domain.role}`)}
      leading={<Avatar name={domain.name} shape="square" />}
      trailing={
        <>
          {unreadCount > 0 && <UnreadBadge count={unreadCount} />}
          {isCurrent && <Icon name="checkmark" size={22} color="accent" />}
        </>
      }
      control={control}
      onPress={isCurrent ? onPressCurrent : () => selectDomain(domain.id)}
    />
  );
}
