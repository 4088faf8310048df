import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createNativeDatePicker } from '../../src/device/native-date-picker';

const PICKED_DATE = new Date('2027-01-18T08:00:00Z');

function createPicker(platform) {
  const replacement = jest.replaceProperty(Platform, 'OS', platform);
  const picker = createNativeDatePicker();
  replacement.restore();
  return picker;
}

describe('on Android', () => {
  it('opens the time dialog on the picked date', async () => {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) =>
      onValueChange({}, PICKED_DATE),
    );

    await createPicker('android').pickDate({ mode: 'datetime', value: new Date() });

    expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
      [{ mode: 'date' }],
      [{ mode: 'time', value: PICKED_DATE }],
    ]);
  });

  it('resolves with null when the dialog is dismissed', async () => {
    DateTimePickerAndroid.open.mockImplementation(({ onDismiss }) => onDismiss());

    expect(
      await createPicker('android').pickDate({ mode: 'datetime', value: new Date() }),
    ).toBeNull();
  });
});

describe('on iOS', () => {
  it("reports the inline picker's value", () => {
    const { InlinePicker } = createPicker('ios');
    const onChange = jest.fn();
    render(<InlinePicker label="Due" mode="date" value={new Date()} onChange={onChange} />);

    fireEvent(screen.getByLabelText('Due'), 'valueChange', {}, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
  });
});
