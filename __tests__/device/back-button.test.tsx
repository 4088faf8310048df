import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useBackButton } from '../../src/hooks/useBackButton';

it.each([
  [true, 1],
  [false, 0],
])(
  "with isEnabled %s, subscribes to Android's back button %i times",
  (isEnabled, expectedCount) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

    renderHook(() => useBackButton(jest.fn(), isEnabled));

    expect(addEventListener).toHaveBeenCalledTimes(expectedCount);
  },
);
