import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ListResult } from '../../../api/lists';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionHeader, type SectionHeaderProps } from '../../../components/lists/SectionHeader';
import { Text } from '../../../components/Text';
import type { Synced } from '../../../offline/pending-overlay';
import type { FleetRoutes } from '../routes';
import { SectionContent } from './SectionContent';

const PREVIEW_ROW_COUNT = 3;

interface PreviewSectionProps<Item> extends SectionHeaderProps {
  list: ListResult<Item>;
  historyParams: FleetRoutes['VehicleHistory'];
  emptyMessage?: string;
  renderItem: (item: Synced<Item>) => ReactElement;
}

/** The first rows of one of a vehicle's lists, with a link to the whole list. */
export function PreviewSection<Item>({
  list,
  historyParams,
  emptyMessage,
  renderItem,
  ...headerProps
}: PreviewSectionProps<Item>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader {...headerProps} />
      <SectionContent query={list} hasRows={list.items.length > 0}>
        {list.items.length === 0 && (
          <Text color="textMuted" style={styles.emptyMessage}>
            {emptyMessage}
          </Text>
        )}
        {list.items.slice(0, PREVIEW_ROW_COUNT).map(renderItem)}
        {list.items.length > PREVIEW_ROW_COUNT && (
          <ListRow
            title={t('fleet.seeAll')}
            aria-label={`${t('fleet.seeAll')}, ${headerProps.title}`}
            titleColor="accent"
            hasChevron
            onPress={() => navigation.navigate('VehicleHistory', historyParams)}
          />
        )}
      </SectionContent>
    </>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { padding: 14 },
});
