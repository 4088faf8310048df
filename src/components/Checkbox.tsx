import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../theme';
import type { Action } from './Button';
import { CheckMark } from './CheckMark';
import { Touchable } from './Touchable';

interface CheckboxProps extends Action {
  isChecked: boolean;
  isDisabled?: boolean;
}

export function Checkbox({ label, onPress, isChecked, isDisabled }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
