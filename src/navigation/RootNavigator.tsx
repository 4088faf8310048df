import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ToastHost } from '../components/ToastHost';
import { AccountProvider } from '../contexts/AccountProvider';
import { DomainSelectionProvider } from '../contexts/DomainSelectionProvider';
import { useSession } from '../contexts/session';
import { useDeviceServices } from '../device/device-services';
import { SignInScreen } from '../modules/auth/SignInScreen';
import { NotificationSync } from '../modules/notifications/NotificationSync';
import { logFailure } from '../utils/app-error';
import { AccountNavigator } from './AccountNavigator';

/** When a session expires, sign-in covers its screens, which keep their state for the same user. */
export function RootNavigator(): ReactElement {
  const session = useSession();
  const isSignedIn = Boolean(session?.credential);
  const { notifications } = useDeviceServices();

  useEffect(() => {
    if (!isSignedIn) {
      notifications.clearNotifications().catch(logFailure);
    }
  }, [isSignedIn, notifications]);

  return (
    <>
      {session && (
        <View
          key={session.accountKey}
          aria-hidden={!isSignedIn}
          collapsable={false}
          style={styles.account}
        >
          <AccountProvider session={session}>
            <DomainSelectionProvider>
              <AccountNavigator />
            </DomainSelectionProvider>
            {isSignedIn && <NotificationSync />}
          </AccountProvider>
          <ToastHost />
        </View>
      )}
      {!isSignedIn && <SignInScreen onReady={hideSplashScreen} />}
    </>
  );
}

const styles = StyleSheet.create({
  account: { flex: 1 },
});
