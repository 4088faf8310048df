import type { ReactElement } from 'react';
import { useDomainSelection } from '../contexts/domain';
import { DomainProvider } from '../contexts/DomainProvider';
import { DomainPickerScreen } from '../modules/domains/DomainPickerScreen';
import { HomeTabs } from './HomeTabs';
import { moduleScreens } from './screens';
import { Stack } from './stack';
import { StackContainer } from './StackContainer';

/** Shows the domain picker, or the screens of the current domain. */
export function AccountNavigator(): ReactElement {
  const { currentDomain } = useDomainSelection();
  if (!currentDomain) {
    return (
      <StackContainer>
        <Stack.Screen
          name="DomainPicker"
          component={DomainPickerScreen}
          options={{ headerShown: false }}
        />
      </StackContainer>
    );
  }
  return (
    <DomainProvider key={currentDomain.id} domain={currentDomain}>
      <StackContainer>
        <Stack.Screen name="Home" component={HomeTabs} options={{ headerShown: false }} />
        {moduleScreens}
      </StackContainer>
    </DomainProvider>
  );
}
