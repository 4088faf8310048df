import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/lists/ListRow';
import { MemberAvatar } from '../../components/MemberAvatar';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { TabScreen } from '../../components/screen/TabScreen';
import { useCurrentDomain } from '../../contexts/domain';
import { useCurrentUser } from '../../contexts/session';
import { joinCaption } from '../../utils/text';
import { ModuleTile } from './components/ModuleTile';

const TILE_GAP = 10;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { role, permissions } = useCurrentDomain();
  return (
    <TabScreen title={t('common.tabs.more')}>
      <ScrollContent>
        <Card>
          <ListRow
            title={user.displayName}
            subtitle={joinCaption(t(`common.roles.${role}`), t(`common.presence.${user.presence}`))}
            leading={<MemberAvatar userId={user.id} size={44} hasPresence />}
            hasChevron
            onPress={() => navigation.navigate('Settings')}
          />
        </Card>
        <View style={styles.tiles}>
          <ModuleTile
            icon="folder"
            tone="info"
            label={t('more.documents')}
            onPress={() => navigation.navigate('Documents', {})}
          />
          <ModuleTile
            icon="git-network"
            tone="accent"
            label={t('more.processes')}
            onPress={() => navigation.navigate('Processes')}
          />
          <ModuleTile
            icon="car"
            tone="success"
            label={t('more.fleet')}
            onPress={() => navigation.navigate('Fleet')}
          />
          <ModuleTile
            icon="receipt"
            tone="warning"
            label={t('more.claims')}
            onPress={() => navigation.navigate('Claims')}
          />
          <ModuleTile
            icon="id-card"
            tone="info"
            label={t('more.people')}
            onPress={() => navigation.navigate('People')}
          />
          {permissions.canAdminister && (
            <ModuleTile
              icon="business"
              tone="accent"
              label={t('more.administration')}
              onPress={() => navigation.navigate('Administration')}
            />
          )}
          <ModuleTile
            icon="settings"
            tone="neutral"
            label={t('more.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      </ScrollContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: TILE_GAP,
    marginTop: TILE_GAP,
  },
});
