import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform, Text } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { z } from 'zod';
import { Sheet } from '../../src/components/sheets/Sheet';
import { SheetProvider } from '../../src/components/sheets/SheetProvider';
import { TextPromptSheet } from '../../src/components/sheets/TextPromptSheet';
import { DeviceServicesContext } from '../../src/device/device-services';

const services = { showConfirmation: jest.fn() };

function renderWithServices(element) {
  return render(element, {
    wrapper: ({ children }) => (
      <DeviceServicesContext value={services}>{children}</DeviceServicesContext>
    ),
  });
}

function renderPrompt() {
  const onClose = jest.fn();
  renderWithServices(
    <TextPromptSheet
      title="Reject"
      field={{ label: 'Reason' }}
      schema={z.string().min(1, 'Enter a reason')}
      submitLabel="Send"
      onSubmit={jest.fn()}
      onClose={onClose}
    />,
  );
  return onClose;
}

function fireOnLabel(label, eventName, ...eventArguments) {
  return act(async () => fireEvent(screen.getByLabelText(label), eventName, ...eventArguments));
}

it('closes an unedited prompt without asking', async () => {
  const onClose = renderPrompt();

  await fireOnLabel('Reject', 'accessibilityEscape');

  expect(services.showConfirmation).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledTimes(1);
});

it.each([
  ['stays open when discarding is declined', false, 0],
  ['closes when discarding is confirmed', true, 1],
])('an edited prompt %s', async (_title, isConfirmed, expectedCloseCount) => {
  services.showConfirmation.mockResolvedValue(isConfirmed);
  const onClose = renderPrompt();
  await fireOnLabel('Reason', 'changeText', 'No receipt');

  await fireOnLabel('Reject', 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(expectedCloseCount);
});

it('focuses a prompt only after the previous keyboard has closed', async () => {
  KeyboardController.isVisible.mockReturnValueOnce(true);

  renderPrompt();

  expect(screen.queryByLabelText('Reason')).toBeNull();
  expect(await screen.findByLabelText('Reason')).toHaveProp('autoFocus', true);
});

it('announces the error of an invalid submission', async () => {
  renderPrompt();

  await act(async () => fireEvent.press(screen.getByText('Send')));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a reason');
});

it('dismisses the modal of a sheet that is unmounted', () => {
  const dismiss = jest.spyOn(BottomSheetModal.prototype, 'dismiss');
  renderWithServices(<Sheet title="Filter" onClose={jest.fn()} />);

  screen.unmount();

  expect(dismiss).toHaveBeenCalledTimes(1);
});

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it('closes the top sheet with the back button after a lower sheet has re-rendered', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onTopClose = jest.fn();
    const buildSheets = () => (
      <>
        <Sheet title="Lower" onClose={jest.fn()} />
        <Sheet title="Top" onClose={onTopClose} />
      </>
    );
    renderWithServices(buildSheets());
    screen.rerender(buildSheets());

    await act(async () => addEventListener.mock.lastCall[1]());

    expect(onTopClose).toHaveBeenCalledTimes(1);
  });

  it('hides the screen behind a sheet from TalkBack', () => {
    renderWithServices(
      <SheetProvider>
        <Text>Tasks</Text>
        <Sheet title="Filter" onClose={jest.fn()} />
      </SheetProvider>,
    );

    expect(screen.queryByText('Tasks')).toBeNull();
  });
});
