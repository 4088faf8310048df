import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDomains, type Domain } from '../../../api/domains';
import { Button } from '../../../components/Button';
import { DomainRow } from '../../../components/domains/DomainRow';
import { JoinDomainSheet } from '../../../components/domains/JoinDomainSheet';
import { CardList } from '../../../components/lists/CardList';
import { ActionMenu } from '../../../components/sheets/ActionMenu';
import { useLeaveDomain } from '../useLeaveDomain';
import { RenameDomainSheet } from './RenameDomainSheet';

export function DomainList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const domains = useDomains();
  const leaveDomain = useLeaveDomain();
  const [isJoining, setIsJoining] = useState(false);
  const [domainToRename, setDomainToRename] = useState<Domain>();
  const joinAction = { label: t('domains.joinWithCode'), onPress: () => setIsJoining(true) };

  function renderDomain(domain: Domain): ReactElement {
    const menu = (
      <ActionMenu
        key={domain.id}
        placement="row"
        title={domain.name}
        actions={[
          {
            icon: 'pencil-outline',
            label: t('common.rename'),
            isHidden: !domain.permissions.canAdminister,
            onPress: () => setDomainToRename(domain),
          },
          {
            icon: 'exit-outline',
            label: t('domains.leave'),
            isDestructive: true,
            onPress: () => leaveDomain(domain),
          },
        ]}
      />
    );
    return <DomainRow domain={domain} control={menu} onPressCurrent={() => navigation.goBack()} />;
  }

  return (
    <>
      <CardList
        query={domains}
        sections={[{ key: 'domains', items: domains.data ?? [] }]}
        renderItem={renderDomain}
        empty={{
          icon: 'business-outline',
          title: t('domains.emptyTitle'),
          message: t('domains.emptyMessage'),
          action: joinAction,
        }}
        footer={<Button variant="secondary" {...joinAction} />}
      />
      {isJoining && <JoinDomainSheet onClose={() => setIsJoining(false)} />}
      {domainToRename && (
        <RenameDomainSheet domain={domainToRename} onClose={() => setDomainToRename(undefined)} />
      )}
    </>
  );
}
