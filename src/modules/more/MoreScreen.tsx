import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/lists/ListRow';
import { MemberAvatar } from '../../components/MemberAvatar';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { TabScreen } from '../../components/screen/TabScreen';
import { useCurrentDomain } from '../../contexts/domain';
import { useCurrentUser } from '../../contexts/session';
import { useSignOut } from '../../hooks/useSignOut';
import { joinCaption } from '../../utils/text';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { role } = useCurrentDomain();
  const signOut = useSignOut();
  return (
    <TabScreen title={t('common.tabs.more')}>
      <ScrollContent>
        <Card>
          <ListRow
            title={user.displayName}
            subtitle={joinCaption(t(`common.roles.${role}`), t(`common.presence.${user.presence}`))}
            leading={<MemberAvatar userId={user.id} hasPresence />}
          />
          <ListRow
            title={t('domains.manageTitle')}
            leading={<IconTile icon="business" tone="info" />}
            hasChevron
            onPress={() => navigation.navigate('Domains')}
          />
          <ListRow
            title={t('sync.title')}
            leading={<IconTile icon="cloud-upload" tone="warning" />}
            hasChevron
            onPress={() => navigation.navigate('UnsentChanges')}
          />
          <ListRow
            title={t('auth.signOut')}
            titleColor="danger"
            leading={<IconTile icon="log-out" tone="danger" />}
            onPress={signOut}
          />
        </Card>
      </ScrollContent>
    </TabScreen>
  );
}
