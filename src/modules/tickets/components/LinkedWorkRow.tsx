import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/lists/ListRow';
import { RECORD_APPEARANCES } from '../../../components/record-appearance';
import { SyncMark } from '../../../components/sync/SyncMark';
import { Text } from '../../../components/Text';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import type { Synced } from '../../../offline/pending-overlay';
import type { Tone } from '../../../theme';
import { joinCaption } from '../../../utils/text';

interface LinkedWorkRowProps {
  recordType: 'task' | 'event';
  record: Synced<{ id: string; title: string }>;
  caption: string;
  status: { label: string; tone: Tone };
}

export function LinkedWorkRow({
  recordType,
  record,
  caption,
  status,
}: LinkedWorkRowProps): ReactElement {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { id, title, syncState } = record;
  return (
    <ListRow
      aria-label={joinCaption(title, caption, status.label, syncState && t(`sync.${syncState}`))}
      title={title}
      subtitle={
        <>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {caption}
          </Text>
          <SyncMark state={syncState} />
        </>
      }
      leading={<IconTile {...RECORD_APPEARANCES[recordType]} />}
      trailing={<Badge {...status} />}
      onPress={() => openRecord({ recordType, recordId: id })}
    />
  );
}
