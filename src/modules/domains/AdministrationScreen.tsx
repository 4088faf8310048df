import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectoryQuery } from '../../api/directory';
import { useDomains } from '../../api/domains';
import { useDomainScope } from '../../api/scope';
import { Card } from '../../components/Card';
import { NavigationRow } from '../../components/lists/NavigationRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useCurrentDomain, useDirectory } from '../../contexts/domain';
import { ConnectionNotice } from './components/ConnectionNotice';
import { DomainProperties } from './components/DomainProperties';
import { InviteCodeCard } from './components/InviteCodeCard';

export function AdministrationScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const domain = useCurrentDomain();
  const { activeMembers, teams } = useDirectory();
  const domainsQuery = useDomains();
  const directoryQuery = useDirectoryQuery(useDomainScope());
  return (
    <Screen title={t('administration.title')}>
      <ScrollContent
        onRefresh={() => Promise.all([domainsQuery.refetch(), directoryQuery.refetch()])}
      >
        <ConnectionNotice margin="marginBottom" />
        <InviteCodeCard domain={domain} />

        <SectionHeader title={t('administration.sections.people')} />
        <QueryFallback query={directoryQuery} shape="section" />
        {directoryQuery.status === 'ready' && (
          <Card>
            <NavigationRow
              icon="id-card"
              tone="info"
              title={t('administration.members.title')}
              subtitle={t('people.count', { count: activeMembers.length })}
              onPress={() => navigation.navigate('ManageMembers')}
            />
            <NavigationRow
              icon="people"
              tone="accent"
              title={t('administration.teams.title')}
              subtitle={t('administration.teams.count', { count: teams.length })}
              onPress={() => navigation.navigate('ManageTeams')}
            />
          </Card>
        )}

        <SectionHeader title={t('administration.sections.domain')} />
        <DomainProperties domain={domain} />
      </ScrollContent>
    </Screen>
  );
}
