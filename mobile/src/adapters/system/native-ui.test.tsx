import { fireEvent, render, screen } from '@testing-library/react-native';
import { Alert, View } from 'react-native';
import { createNativeUi } from './native-ui.tsx';

const { Menu, requestConfirmation } = createNativeUi();

test.each([
  ['press', { index: 1 }],
  ['accessibilityAction', { actionName: 'Delete' }],
])('a menu runs only the action that a %s event selects', async (eventName, nativeEvent) => {
  const actions = [
    { title: 'Share', icon: 'share', onSelect: jest.fn() },
    { title: 'Delete', icon: 'delete', onSelect: jest.fn() },
  ];
  await render(
    <Menu accessibilityLabel="More" actions={actions}>
      <View />
    </Menu>,
  );

  await fireEvent(screen.getByLabelText('More'), eventName, { nativeEvent });

  expect(actions.map(({ onSelect }) => onSelect.mock.calls.length)).toEqual([0, 1]);
});

test.each([
  ['confirmed', (buttons) => buttons[1].onPress(), true],
  ['canceled', (buttons) => buttons[0].onPress(), false],
  ['dismissed', (_buttons, options) => options.onDismiss(), false],
])('a confirmation reports whether it was %s', async (_description, answerDialog, expectedResult) => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons, options) => answerDialog(buttons, options));

  const result = await requestConfirmation({
    title: 'Delete?',
    message: '',
    confirmLabel: 'Delete',
    cancelLabel: 'No',
  });

  expect(result).toBe(expectedResult);
});
