import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Document } from '../../../api/documents/document-queries';
import { buildDocumentShareWrites } from '../../../api/documents/document-writes';
import { isSearchable, OptionList } from '../../../components/sheets/OptionList';
import { Sheet } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/Text';
import { useDirectory } from '../../../contexts/domain';
import { useWrites } from '../../../hooks/useWrites';

interface ShareDocumentSheetProps {
  document: Document;
  onClose: () => void;
}

/** The selection applies only on Save, because each added team is notified. */
export function ShareDocumentSheet({ document, onClose }: ShareDocumentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { teams } = useDirectory();
  const { queueAction } = useWrites();
  const [teamIds, setTeamIds] = useState(document.sharedTeamIds);

  function toggleTeam(teamId: string): void {
    setTeamIds((ids) =>
      ids.includes(teamId) ? ids.filter((id) => id !== teamId) : [...ids, teamId],
    );
  }

  function handleSave(): void {
    onClose();
    for (const write of buildDocumentShareWrites(document, teamIds)) {
      void queueAction(write, t('documents.toasts.shared'));
    }
  }

  if (teams.length === 0) {
    return (
      <Sheet title={t('documents.sharing.title')} onClose={onClose}>
        <Text color="textMuted">{t('documents.sharing.noTeams')}</Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('documents.sharing.title')}
      isTall={isSearchable(teams)}
      action={{ label: t('common.save'), onPress: handleSave }}
      onClose={onClose}
    >
      <Text color="textMuted">{t('documents.sharing.explanation')}</Text>
      <OptionList
        role="checkbox"
        options={teams.map((team) => ({ value: team.id, label: team.name }))}
        selectedValues={teamIds}
        onPress={toggleTeam}
      />
    </Sheet>
  );
}
