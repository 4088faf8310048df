import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { useFolderDocuments } from '../../api/documents/document-queries';
import { useFolders, type Folder } from '../../api/documents/folder-queries';
import { useDomainScope } from '../../api/scope';
import { submitWrite, type Write } from '../../api/writes';
import { showToast, showUndoToast } from '../../hooks/toast';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useWrites } from '../../hooks/useWrites';
import { describeError } from '../../i18n/describe-failure';
import type { Identified } from '../../offline/outbox-item';
import { assertNameAvailable } from './entry-names';
import { getRemovedRestrictions } from './folder-tree';
import { useTeamLookup } from './useTeamLookup';

/** A document or folder that is being moved. */
export interface MovedEntry extends Pick<Folder, 'id' | 'name' | 'parentId' | 'teamId'> {
  type: 'document' | 'folder';
  buildMove: (targetId: string | null) => Write<Identified>;
}

interface MoveForm {
  targetId: string | null;
  selectTarget: (folderId: string | null) => void;
  isTargetUnchanged: boolean;
  isSubmitting: boolean;
  submitError: string | undefined;
  submitMove: () => Promise<void>;
}

/** The state of the folder picker, which closes after a successful move. */
export function useMoveForm(entry: MovedEntry): MoveForm {
  const navigation = useNavigation();
  const scope = useDomainScope();
  const requestConfirmation = useConfirmation();
  const { queueAction } = useWrites();
  const { formatTeamNames } = useTeamLookup();
  const [selectedId, setSelectedId] = useState(entry.parentId);
  const [phase, setPhase] = useState<'choosing' | 'submitting' | 'submitted'>('choosing');
  const [submitError, setSubmitError] = useState<string>();

  const folders = useFolders().items;
  const target = folders.find((folder) => folder.id === selectedId);
  const targetId = target?.id ?? null;
  const targetName = target?.name ?? t('documents.title');
  const targetContents = {
    document: useFolderDocuments(targetId).items,
    folder: folders.filter((folder) => folder.parentId === targetId),
  };

  useEffect(() => {
    if (phase === 'submitted') {
      navigation.goBack();
    }
  }, [navigation, phase]);

  async function confirmAccessChange(): Promise<boolean> {
    const teamIds = getRemovedRestrictions(folders, entry, targetId);
    if (teamIds.length === 0) {
      return true;
    }
    return requestConfirmation({
      title: t('documents.move.widenTitle'),
      message: t('documents.move.widenMessage', {
        name: entry.name,
        folderName: targetName,
        teamNames: formatTeamNames(teamIds),
      }),
      confirmLabel: t('documents.move.action'),
      isDestructive: false,
    });
  }

  async function moveEntry(): Promise<void> {
    const write = entry.buildMove(targetId);
    const outcome = await submitWrite(scope, write);
    const message =
      outcome === 'sent' ? t('documents.move.moved', { name: targetName }) : t('sync.queuedToast');
    // A rejected create that is sent to another folder has no earlier location to return to.
    if (write.effect === 'create') {
      showToast({ message });
    } else {
      showUndoToast(message, () => void queueAction(entry.buildMove(entry.parentId)));
    }
  }

  async function submitMove(): Promise<void> {
    setPhase('submitting');
    try {
      assertNameAvailable(targetContents[entry.type], entry);
      const isConfirmed = await confirmAccessChange();
      if (isConfirmed) {
        await moveEntry();
      }
      setPhase(isConfirmed ? 'submitted' : 'choosing');
    } catch (error) {
      setSubmitError(describeError(error));
      setPhase('choosing');
    }
  }

  function selectTarget(folderId: string | null): void {
    setSubmitError(undefined);
    setSelectedId(folderId);
  }

  return {
    targetId,
    selectTarget,
    isTargetUnchanged: targetId === entry.parentId,
    isSubmitting: phase !== 'choosing',
    submitError,
    submitMove,
  };
}
