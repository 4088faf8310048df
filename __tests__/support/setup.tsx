import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import '../../src/i18n';
import './fail-on-console';
import { resetFakeLocale } from './fake-locale';
import { resetFakeNetwork } from './fake-network';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  '@react-native-community/netinfo',
  () => jest.requireActual('./fake-network').fakeNetInfo,
);
jest.mock('expo-localization', () => jest.requireActual('./fake-locale').fakeLocalization);
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Metro uses this source entry. In the CommonJS build, Babel can't recognize the worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// Jest has no layout, and FlashList's own jestSetup refers to an export that it doesn't have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));

// React's development build captures a stack for each element, and Jest's depth of 100 is slow.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 3000 });

beforeEach(async () => {
  // Thursday, 14 January 2027, 09:41 in Berlin.
  jest.useFakeTimers({ now: new Date('2027-01-14T08:41:00Z') });
  resetFakeNetwork();
  resetFakeLocale();
  await AsyncStorage.clear();
});
