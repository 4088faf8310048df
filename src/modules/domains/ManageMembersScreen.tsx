import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/scope';
import { Badge } from '../../components/Badge';
import type { DirectoryEntry } from '../../components/directory/directory-entries';
import { DirectoryScreen } from '../../components/directory/DirectoryScreen';
import { ListRow } from '../../components/lists/ListRow';
import { MemberAvatar } from '../../components/MemberAvatar';
import { ConnectionNotice } from './components/ConnectionNotice';
import { MemberSheet } from './components/MemberSheet';
import { buildMemberSections } from './member-sections';

export function ManageMembersScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const [selectedMember, setSelectedMember] = useState<DirectoryEntry>();

  // A slow request can finish after its sheet was dismissed, when another member's sheet is open.
  function handleSheetClose(): void {
    setSelectedMember((member) => (member === selectedMember ? undefined : member));
  }

  function renderEntry(entry: DirectoryEntry): ReactElement {
    return (
      <ListRow
        title={entry.displayName}
        titleAccessory={entry.userId === userId && <Badge label={t('common.you')} tone="accent" />}
        subtitle={entry.email}
        leading={<MemberAvatar userId={entry.userId} />}
        hasChevron
        onPress={() => setSelectedMember(entry)}
      />
    );
  }

  return (
    <DirectoryScreen
      title={t('administration.members.title')}
      listHeader={<ConnectionNotice margin="marginTop" />}
      buildSections={buildMemberSections}
      renderEntry={renderEntry}
    >
      {selectedMember && <MemberSheet member={selectedMember} onClose={handleSheetClose} />}
    </DirectoryScreen>
  );
}
