import { StackActions, useNavigation } from '@react-navigation/native';
import type { FunctionComponent, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { EmptyState } from '../../components/states/EmptyState';
import { useCurrentDomain } from '../../contexts/domain';

function NoAccessScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useCurrentDomain();
  return (
    <Screen title={t('administration.title')}>
      <ScrollContent>
        <EmptyState
          icon="lock-closed-outline"
          title={t('administration.adminOnlyTitle')}
          message={t('administration.adminOnlyMessage', { name })}
          action={{
            label: t('common.goBack'),
            onPress: () => navigation.dispatch(StackActions.popToTop()),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}

/** Wraps a screen so that it is replaced as soon as the user loses the admin role. */
export function restrictToAdmins<Props extends object>(
  AdminScreen: FunctionComponent<Props>,
): FunctionComponent<Props> {
  return function RestrictedScreen(props: Props): ReactElement {
    const { permissions } = useCurrentDomain();
    return permissions.canAdminister ? <AdminScreen {...props} /> : <NoAccessScreen />;
  };
}
