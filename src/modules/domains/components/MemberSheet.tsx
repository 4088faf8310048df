import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { removeMember, restoreMember } from '../../../api/administration';
import { useDomainScope } from '../../../api/scope';
import { Button } from '../../../components/Button';
import type { DirectoryEntry } from '../../../components/directory/directory-entries';
import { Sheet } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/Text';
import { useConfirmedRequest } from '../useConfirmedRequest';
import { RoleForm } from './RoleForm';

interface MemberSheetProps {
  member: DirectoryEntry;
  onClose: () => void;
}

/** What an admin can do to one current or former member. Admins leave instead of removing themselves. */
export function MemberSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { displayName: name, active, isRemoved } = member;
  const removal = useConfirmedRequest({
    confirmation: {
      title: t('administration.members.removeTitle', { name }),
      message: active
        ? t('administration.members.removeMessage')
        : t('administration.members.removeFormerMessage'),
      confirmLabel: t('common.remove'),
    },
    sendRequest: () => removeMember(scope, member).then(onClose),
    successMessage: t('administration.members.removed', { name }),
  });
  const restoration = useConfirmedRequest({
    confirmation: {
      title: t('administration.members.restoreTitle', { name }),
      message: t('administration.members.restoreMessage'),
      confirmLabel: t('administration.members.restoreConfirm'),
      isDestructive: false,
    },
    sendRequest: () => restoreMember(scope, member).then(onClose),
    successMessage: t('administration.members.restored', { name }),
  });

  return (
    <Sheet title={name} onClose={onClose}>
      {active ? (
        <RoleForm member={member} onSubmitted={onClose} />
      ) : (
        <Text color="textMuted">
          {isRemoved
            ? t('administration.members.removedNotice')
            : t('administration.members.leftNotice')}
        </Text>
      )}
      {isRemoved && <Button {...restoration} label={t('administration.members.restore')} />}
      {!isRemoved && member.userId !== scope.userId && (
        <Button {...removal} variant="danger" label={t('administration.members.remove')} />
      )}
    </Sheet>
  );
}
