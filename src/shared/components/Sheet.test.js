import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform, ScrollView } from 'react-native';

import { renderComponent } from '../../../test/renderComponent';
import { ScrollScreen } from './ScrollScreen';
import { Sheet } from './Sheet';

function renderNestedSheets() {
  const closeMenu = jest.fn();
  const closeConfirmation = jest.fn();
  renderComponent(
    <Sheet title="Menu" onClose={closeMenu}>
      <Sheet title="Confirmation" onClose={closeConfirmation} />
    </Sheet>,
  );
  return { closeMenu, closeConfirmation };
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('on iOS, a nested sheet presents no second modal', () => {
  renderNestedSheets();

  expect(screen.getByRole('heading', { name: 'Confirmation' })).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test("VoiceOver's escape gesture closes only the nested sheet", () => {
  const { closeMenu, closeConfirmation } = renderNestedSheets();

  fireEvent(screen.getByRole('heading', { name: 'Confirmation' }), 'accessibilityEscape');

  expect(closeConfirmation).toHaveBeenCalledTimes(1);
  expect(closeMenu).not.toHaveBeenCalled();
});

test("Android's back button closes only the nested sheet", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { closeMenu, closeConfirmation } = renderNestedSheets();

  fireEvent(screen.getByRole('heading', { name: 'Confirmation' }), 'requestClose');

  expect(closeConfirmation).toHaveBeenCalledTimes(1);
  expect(closeMenu).not.toHaveBeenCalled();
});

test('no scroll view around a sheet captures a tap while the keyboard is open', () => {
  renderComponent(
    <ScrollScreen>
      <Sheet title="Details" onClose={jest.fn()} />
    </ScrollScreen>,
  );

  const scrollViews = screen.UNSAFE_getAllByType(ScrollView);

  expect(scrollViews.map(({ props }) => props.keyboardShouldPersistTaps)).toEqual([
    'handled',
    'handled',
  ]);
});
