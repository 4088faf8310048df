import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/lists/ListRow';
import { spacing } from '../../../theme';

/** The top level's links to the lists that span folders. */
export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <ListRow
        title={t('documents.sharing.listTitle')}
        leading={<IconTile icon="people" tone="accent" />}
        hasChevron
        onPress={() => navigation.navigate('SharedDocuments')}
      />
      <ListRow
        title={t('documents.offline.title')}
        leading={<IconTile icon="arrow-down-circle" tone="success" />}
        hasChevron
        onPress={() => navigation.navigate('OfflineDownloads')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.lg },
});
