import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '../../src/components/AppText';

const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

beforeEach(() => announceSpy.mockClear());

it('announces an alert', () => {
  render(<AppText role="alert">Enter a name.</AppText>);

  expect(announceSpy.mock.calls).toEqual([['Enter a name.']]);
});

it('announces a live text once per change', () => {
  const createText = (pageNumber: number) => (
    <AppText aria-live="polite">{pageNumber} of 3</AppText>
  );

  const { rerender } = render(createText(1));
  rerender(createText(1));
  rerender(createText(2));

  expect(announceSpy.mock.calls).toEqual([['1 of 3'], ['2 of 3']]);
});

it('does not announce plain text', () => {
  render(<AppText>Evening check</AppText>);

  expect(announceSpy).not.toHaveBeenCalled();
});
