import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen/Screen';
import { DomainList } from './components/DomainList';

export function DomainsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('domains.manageTitle')}>
      <DomainList />
    </Screen>
  );
}
