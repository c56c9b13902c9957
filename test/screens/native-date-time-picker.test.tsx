import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateTimePicker } from '@/device/NativeDateTimePicker';
import { initializeLanguage } from '@/locales/i18n';

// Both picker libraries run as they are. Only Android's native dialog modules are replaced.
const mockOpenDialog = jest.fn();
function mockCreateDialogModule() {
  return { open: (options) => mockOpenDialog(options), dismiss: async () => true };
}
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  mockCreateDialogModule(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  mockCreateDialogModule(),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

let resolveDialog;

function getIosPicker() {
  return screen.UNSAFE_getByType('RNDateTimePicker');
}

/** Acts as the platform's native picker. */
const nativePicker = Platform.select({
  ios: {
    getOptions: () => ({ ...getIosPicker().props, value: getIosPicker().props.date }),
    async confirm(_mode, date) {
      fireEvent(getIosPicker(), 'change', { nativeEvent: { timestamp: date.getTime() } });
      fireEvent.press(screen.getByText('Done'));
    },
    cancel: async () => fireEvent.press(screen.getByText('Cancel')),
  },
  android: {
    getOptions: () => mockOpenDialog.mock.lastCall[0],
    confirm: (mode, date) =>
      act(async () => resolveDialog({ action: `${mode}SetAction`, timestamp: date.getTime() })),
    cancel: () => act(async () => resolveDialog({ action: 'dismissedAction' })),
  },
});

function renderPicker(props) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<NativeDateTimePicker title="Start" {...props} {...handlers} />);
  return handlers;
}

beforeAll(initializeLanguage);
beforeEach(() => {
  jest.useFakeTimers();
  mockOpenDialog.mockImplementation(() => new Promise((resolve) => (resolveDialog = resolve)));
});

test("opens on the value and limits at the phone's local midnight", () => {
  renderPicker({
    mode: 'date',
    value: '2027-02-12',
    minimumDate: '2027-02-05',
    maximumDate: '2028-02-05',
  });
  expect(nativePicker.getOptions()).toMatchObject({
    value: new Date(2027, 1, 12).getTime(),
    minimumDate: new Date(2027, 1, 5).getTime(),
    maximumDate: new Date(2028, 1, 5).getTime(),
  });
});

test.each([
  ['date', '2027-02-12', new Date(2027, 2, 1, 23, 30), '2027-03-01'],
  ['time', '09:00', new Date(2027, 0, 15, 18, 5), '18:05'],
])('confirms a %s as wall-clock text', async (mode, value, pickedDate, expectedValue) => {
  const { onConfirm } = renderPicker({ mode, value });
  await nativePicker.confirm(mode, pickedDate);
  expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
});

test('cancelling confirms nothing', async () => {
  const { onConfirm, onCancel } = renderPicker({ mode: 'time', value: '09:00' });
  await nativePicker.cancel();
  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
