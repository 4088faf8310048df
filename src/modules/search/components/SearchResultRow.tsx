import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/lists/ListRow';
import { MemberAvatar } from '../../../components/MemberAvatar';
import { RECORD_APPEARANCES } from '../../../components/record-appearance';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import type { ResultRow } from '../result-rows';

export function SearchResultRow({
  id,
  recordType,
  title,
  caption,
  appearance,
}: ResultRow): ReactElement {
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const rowProps = { title, subtitle: caption, hasChevron: true };
  return recordType === 'person' ? (
    <ListRow
      {...rowProps}
      leading={<MemberAvatar userId={id} />}
      onPress={() => navigation.navigate('PersonDetail', { userId: id })}
    />
  ) : (
    <ListRow
      {...rowProps}
      leading={<IconTile {...(appearance ?? RECORD_APPEARANCES[recordType])} />}
      onPress={() => openRecord({ recordType, recordId: id })}
    />
  );
}
