import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatTeamNames,
  type DirectoryEntry,
} from '../../../components/directory/directory-entries';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/lists/ListRow';
import { MemberAvatar } from '../../../components/MemberAvatar';
import { buildMailUrl, openContactUrl } from '../../../hooks/contact-links';
import { joinCaption } from '../../../utils/text';

export function PersonRow({ entry }: { entry: DirectoryEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, displayName, email, role, presence, teams } = entry;
  return (
    <ListRow
      title={displayName}
      subtitle={joinCaption(
        t(`common.roles.${role}`),
        t(`common.presence.${presence}`),
        formatTeamNames(teams),
      )}
      leading={<MemberAvatar userId={userId} hasPresence />}
      control={
        <IconButton
          icon="mail-outline"
          size={20}
          color="accent"
          label={t('people.emailPerson', { name: displayName })}
          onPress={() => openContactUrl(buildMailUrl(email))}
        />
      }
      onPress={() => navigation.navigate('PersonDetail', { userId })}
    />
  );
}
