import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApprovals } from '../../api/approvals';
import { useSummary } from '../../api/overview';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/lists/ListRow';
import { MemberAvatar } from '../../components/MemberAvatar';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { TabScreen } from '../../components/screen/TabScreen';
import { useCurrentDomain } from '../../contexts/domain';
import { useCurrentUser } from '../../contexts/session';
import { joinCaption } from '../../utils/text';
import { ApprovalsCard } from './components/ApprovalsCard';
import { CARD_GAP, ModuleTiles } from './components/ModuleTiles';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { role } = useCurrentDomain();
  const summary = useSummary();
  const approvals = useApprovals();
  return (
    <TabScreen title={t('common.tabs.more')}>
      <ScrollContent onRefresh={() => Promise.all([summary.refetch(), approvals.refetch()])}>
        <View style={styles.cards}>
          <Card>
            <ListRow
              title={user.displayName}
              subtitle={joinCaption(
                t(`common.roles.${role}`),
                t(`common.presence.${user.presence}`),
              )}
              leading={<MemberAvatar userId={user.id} size={44} hasPresence />}
              hasChevron
              onPress={() => navigation.navigate('Settings')}
            />
          </Card>
          <ApprovalsCard />
          <ModuleTiles summary={summary.data} />
        </View>
      </ScrollContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: CARD_GAP },
});
