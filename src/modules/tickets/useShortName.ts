import { useTranslation } from 'react-i18next';
import { useDomainScope } from '../../api/scope';
import { useDirectory } from '../../contexts/domain';
import { getFirstName } from '../../utils/text';

/** Returns a function that gives "You", a first name, or the full name if a colleague shares that. */
export function useShortName(): (memberId: string) => string {
  const { t } = useTranslation();
  const { userId } = useDomainScope();
  const { activeMembers, getMemberName } = useDirectory();

  return (memberId) => {
    if (memberId === userId) {
      return t('common.you');
    }
    const fullName = getMemberName(memberId);
    const firstName = getFirstName(fullName);
    const isAmbiguous = activeMembers.some(
      (member) => member.userId !== memberId && member.displayName.startsWith(`${firstName} `),
    );
    return isAmbiguous ? fullName : firstName;
  };
}
