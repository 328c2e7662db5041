import { screen } from '@testing-library/react-native';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo } from 'react-native';

import { ErrorNotice, FieldError, Notice } from '@/shared/components';

import { renderComponent } from '../../../test/renderComponent';

const { announceForAccessibility } = AccessibilityInfo;

beforeEach(() => {
  announceForAccessibility.mockClear();
});

test('a failed write is announced', () => {
  renderComponent(<ErrorNotice error={{ code: 'TIMEOUT' }} />);

  expect(announceForAccessibility).toHaveBeenCalledWith(
    'The server is taking too long. Try again.',
  );
});

test("a field's error is announced once, and not on each render", () => {
  renderComponent(<FieldError message="Enter a name." />);

  screen.rerender(<FieldError message="Enter a name." />);

  expect(announceForAccessibility.mock.calls).toEqual([['Enter a name.']]);
});

test('a notice that is no alert is not announced', () => {
  renderComponent(<Notice icon={Info} title="You are offline" />);

  expect(announceForAccessibility).not.toHaveBeenCalled();
});
