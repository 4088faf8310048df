import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { BackButton } from './BackButton';
import type { StackRoutes } from './stack-routes';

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
