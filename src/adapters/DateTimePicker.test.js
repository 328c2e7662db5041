import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderComponent } from '../../test/renderComponent';
import { DateTimePicker } from './DateTimePicker';

// The iOS component is the library's own, down to its native view.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('@react-native-community/datetimepicker').default,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date('2027-03-08T17:00:00Z');
const PICKED_DAY = new Date('2027-03-12T17:00:00Z');
const PICKED_TIME = new Date('2027-03-12T08:30:00Z');

function renderPicker(props) {
  const callbacks = { onConfirm: jest.fn(), onClose: jest.fn() };
  renderComponent(
    <DateTimePicker
      title="Deadline"
      mode="datetime"
      value={INITIAL_DATE}
      {...callbacks}
      {...props}
    />,
  );
  return callbacks;
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('on Android', () => {
  const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  function pickDate(date) {
    getOpenDialog().onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date);
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    DateTimePickerAndroid.open.mockClear();
  });

  test('the date dialog has the limits of the picker', () => {
    const limits = { minimumDate: INITIAL_DATE, maximumDate: PICKED_DAY };

    renderPicker(limits);

    expect(getOpenDialog()).toMatchObject({ mode: 'date', value: INITIAL_DATE, ...limits });
  });

  test('mode datetime asks for a time on the picked day', () => {
    renderPicker();

    pickDate(PICKED_DAY);

    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DAY });
  });

  test('mode datetime confirms only the result of the time dialog', () => {
    const { onConfirm } = renderPicker();

    pickDate(PICKED_DAY);
    pickDate(PICKED_TIME);

    expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
  });

  test('mode date closes after one dialog', () => {
    const { onClose } = renderPicker({ mode: 'date' });

    pickDate(PICKED_DAY);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('cancelling the time dialog closes without a result', () => {
    const { onConfirm, onClose } = renderPicker();
    pickDate(PICKED_DAY);

    getOpenDialog().onDismiss();

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('a dialog that fails to open closes the picker', () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { onClose } = renderPicker();

    getOpenDialog().onError(new Error('E_NO_ACTIVITY'));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('a render with new callbacks opens no second dialog', () => {
    renderPicker();

    screen.rerender(
      <DateTimePicker
        mode="datetime"
        value={INITIAL_DATE}
        onConfirm={jest.fn()}
        onClose={jest.fn()}
      />,
    );

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  function spinWheel(date) {
    fireEvent(screen.UNSAFE_getByProps({ displayIOS: 'spinner' }), 'change', {
      nativeEvent: { timestamp: date.getTime() },
    });
  }

  test('Done confirms the last position of the wheel', () => {
    const { onConfirm } = renderPicker();
    spinWheel(PICKED_DAY);
    spinWheel(PICKED_TIME);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
  });

  test('Done confirms the initial value of an untouched wheel', () => {
    const { onConfirm } = renderPicker();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith(INITIAL_DATE);
  });

  test('dismissing the sheet closes without a result', () => {
    const { onConfirm, onClose } = renderPicker();
    spinWheel(PICKED_DAY);

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
