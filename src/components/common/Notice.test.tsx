import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Notice } from './Notice';

test('an error is announced', () => {
  render(<Notice message="The badge didn't print." tone="error" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("The badge didn't print.");
});

test('a warning is not announced by default', () => {
  render(<Notice message="They forgot to clock out" tone="warning" />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('a warning with `announce` is spoken with its title', () => {
  render(<Notice announce message="Check it." title="We couldn't find that number." tone="warning" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "We couldn't find that number. Check it.",
  );
});
