import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOfflineDocuments } from '../../../api/documents/offline-documents';
import type { Summary } from '../../../api/overview';
import { useCurrentDomain, useDirectory } from '../../../contexts/domain';
import { summarizeClaims, summarizeFleet, summarizeTeam } from '../tile-summaries';
import { ModuleTile, type ModuleTileProps } from './ModuleTile';

export const CARD_GAP = 10;

export function ModuleTiles({ summary }: { summary: Summary | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canViewTeamStats, canAdminister } = useCurrentDomain().permissions;
  const { activeMembers } = useDirectory();
  const offlineDocuments = useOfflineDocuments();
  const tiles: (ModuleTileProps & { isHidden?: boolean })[] = [
    {
      icon: 'folder',
      tone: 'info',
      label: t('more.documents'),
      summary: t('more.summaries.documents', { count: offlineDocuments.length }),
      onPress: () => navigation.navigate('Documents', {}),
    },
    {
      icon: 'git-network',
      tone: 'accent',
      label: t('more.processes'),
      summary: t('more.summaries.processes', { count: summary?.runningProcessCount ?? 0 }),
      onPress: () => navigation.navigate('Processes'),
    },
    {
      icon: 'car',
      tone: 'success',
      label: t('more.fleet'),
      summary: summarizeFleet(summary),
      onPress: () => navigation.navigate('Fleet'),
    },
    {
      icon: 'receipt',
      tone: 'warning',
      label: t('more.claims'),
      summary: summarizeClaims(summary),
      onPress: () => navigation.navigate('Claims'),
    },
    {
      icon: 'people',
      tone: 'danger',
      label: t('more.team'),
      summary: summarizeTeam(summary),
      isHidden: !canViewTeamStats,
      onPress: () => navigation.navigate('Team'),
    },
    {
      icon: 'id-card',
      tone: 'info',
      label: t('more.people'),
      summary: t('more.summaries.people', { count: activeMembers.length }),
      onPress: () => navigation.navigate('People'),
    },
    {
      icon: 'business',
      tone: 'accent',
      label: t('more.administration'),
      summary: t('more.summaries.administration'),
      isHidden: !canAdminister,
      onPress: () => navigation.navigate('Administration'),
    },
    {
      icon: 'settings',
      tone: 'neutral',
      label: t('more.settings'),
      summary: t('more.summaries.settings'),
      onPress: () => navigation.navigate('Settings'),
    },
  ];
  const visibleTiles = tiles.filter((tile) => !tile.isHidden);
  const unpairedTile = visibleTiles.length % 2 === 1 ? visibleTiles.at(-1) : undefined;

  return (
    <View style={styles.tiles}>
      {visibleTiles.map((tile) => (
        <ModuleTile key={tile.label} {...tile} isFullWidth={tile === unpairedTile} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});
