import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOfflineDocuments } from '../../../api/documents/offline-documents';
import type { Summary } from '../../../api/overview';
import { useCurrentDomain, useDirectory } from '../../../contexts/domain';
import { summarizeClaims, summarizeFleet, summarizeTeam } from '../tile-summaries';
import { ModuleTile } from './ModuleTile';

export const CARD_GAP = 10;

export function ModuleTiles({ summary }: { summary: Summary | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canViewTeamStats, canAdminister } = useCurrentDomain().permissions;
  const { activeMembers } = useDirectory();
  const offlineDocuments = useOfflineDocuments();
  return (
    <View style={styles.tiles}>
      <ModuleTile
        icon="folder"
        tone="info"
        label={t('more.documents')}
        summary={t('more.summaries.documents', { count: offlineDocuments.length })}
        onPress={() => navigation.navigate('Documents', {})}
      />
      <ModuleTile
        icon="git-network"
        tone="accent"
        label={t('more.processes')}
        summary={t('more.summaries.processes', { count: summary?.runningProcessCount ?? 0 })}
        onPress={() => navigation.navigate('Processes')}
      />
      <ModuleTile
        icon="car"
        tone="success"
        label={t('more.fleet')}
        summary={summarizeFleet(summary)}
        onPress={() => navigation.navigate('Fleet')}
      />
      <ModuleTile
        icon="receipt"
        tone="warning"
        label={t('more.claims')}
        summary={summarizeClaims(summary)}
        onPress={() => navigation.navigate('Claims')}
      />
      {canViewTeamStats && (
        <ModuleTile
          icon="people"
          tone="danger"
          label={t('more.team')}
          summary={summarizeTeam(summary)}
          onPress={() => navigation.navigate('Team')}
        />
      )}
      <ModuleTile
        icon="id-card"
        tone="info"
        label={t('more.people')}
        summary={t('more.summaries.people', { count: activeMembers.length })}
        onPress={() => navigation.navigate('People')}
      />
      {canAdminister && (
        <ModuleTile
          icon="business"
          tone="accent"
          label={t('more.administration')}
          summary={t('more.summaries.administration')}
          onPress={() => navigation.navigate('Administration')}
        />
      )}
      <ModuleTile
        icon="settings"
        tone="neutral"
        label={t('more.settings')}
        summary={t('more.summaries.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});
