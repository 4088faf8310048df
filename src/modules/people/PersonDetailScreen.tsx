import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../api/directory';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { ValueRow } from '../../components/lists/ValueRow';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { useCurrentDomain } from '../../contexts/domain';
import { copyText } from '../../hooks/clipboard';
import { buildMailUrl, openContactUrl } from '../../hooks/contact-links';
import { formatDate } from '../../i18n/format-dates';
import { PersonSummary } from './components/PersonSummary';
import { PersonTeams } from './components/PersonTeams';
import type { PeopleRoutes } from './routes';

export function PersonDetailScreen({
  route,
}: StaticScreenProps<PeopleRoutes['PersonDetail']>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useCurrentDomain();
  const { userId } = route.params;
  const memberQuery = useMember(userId);
  const member = memberQuery.data;
  if (!member) {
    return <FallbackScreen title={t('people.detailTitle')} query={memberQuery} />;
  }

  return (
    <Screen title={t('people.detailTitle')}>
      <ScrollContent onRefresh={memberQuery.refetch}>
        <Card isPadded>
          <PersonSummary member={member} />
          <ButtonRow>
            <Button
              icon="mail-outline"
              label={t('people.email')}
              onPress={() => openContactUrl(buildMailUrl(member.email))}
            />
            {member.active && permissions.canAssignTasks && (
              <Button
                variant="secondary"
                label={t('people.assignTask')}
                onPress={() => navigation.navigate('TaskForm', { prefill: { assigneeId: userId } })}
              />
            )}
          </ButtonRow>
        </Card>
        <SectionHeader title={t('people.details')} />
        <Card>
          <ListRow
            title={member.email}
            leading={<Icon name="at-outline" />}
            control={
              <IconButton
                icon="copy-outline"
                size={18}
                color="accent"
                label={t('people.copyEmail')}
                onPress={() => copyText(member.email, t('people.emailCopied'))}
              />
            }
          />
          {member.active && (
            <ValueRow
              icon="shield-outline"
              label={t('people.role')}
              value={t(`common.roles.${member.role}`)}
            />
          )}
          <ValueRow
            icon="calendar-clear-outline"
            label={t('people.joined')}
            value={formatDate(member.joinedAt, { month: 'long', year: 'numeric' })}
          />
        </Card>
        {member.active && <PersonTeams userId={userId} />}
      </ScrollContent>
    </Screen>
  );
}
