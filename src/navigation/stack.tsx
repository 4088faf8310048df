import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { TaskRoutes } from '../modules/tasks/routes';
import { BackButton } from './BackButton';

type CoreRoutes = {
  DomainPicker: undefined;
  Home: undefined;
  Domains: undefined;
  UnsentChanges: undefined;
};

export type StackRoutes = CoreRoutes & TaskRoutes;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

export const Stack = createNativeStackNavigator<StackRoutes>();

// Forms are not native modals, which on iOS would cover sheets, toasts and the sign-in screen.
export const FORM_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
  headerLeft: () => <BackButton isCloseButton />,
};
