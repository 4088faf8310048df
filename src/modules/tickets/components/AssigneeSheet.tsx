import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDomainScope } from '../../../api/scope';
import { buildAssigneeOptions } from '../../../components/sheets/member-options';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useDirectory } from '../../../contexts/domain';

interface AssigneeSheetProps {
  value: string | null;
  onChange: (assigneeId: string | null) => void;
  onClose: () => void;
}

export function AssigneeSheet(sheetProps: AssigneeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useDomainScope();
  const { activeMembers } = useDirectory();
  return (
    <OptionSheet
      {...sheetProps}
      title={t('tickets.fields.assignee')}
      options={buildAssigneeOptions(activeMembers, userId)}
    />
  );
}
