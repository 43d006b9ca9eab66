import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Text } from 'react-native';

import { ActionSheet, ConfirmDialog, ModalHost, ModalSheet } from '../../src/components/common';
import { ThemeProvider } from '../../src/theme';

jest.useFakeTimers();

describe('ConfirmDialog', () => {
  function renderDialog() {
    const props = {
      title: 'Are you safe?',
      message: 'This ends the alert.',
      confirmLabel: 'Yes',
      onConfirm: jest.fn(),
      onCancel: jest.fn(),
    };
    render(<ConfirmDialog visible {...props} />, { wrapper: ThemeProvider });
    return props;
  }

  test('the confirm button calls only onConfirm', () => {
    const { onConfirm, onCancel } = renderDialog();

    fireEvent.press(screen.getByRole('button', { name: 'Yes' }));

    expect(onConfirm).toHaveBeenCalledTimes(1);
    expect(onCancel).not.toHaveBeenCalled();
  });

  test('the hardware back button cancels instead of navigating', () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const { onCancel } = renderDialog();
    const handleBackPress = addEventListener.mock.lastCall?.[1] as () => boolean;

    const isHandled = handleBackPress();

    expect(isHandled).toBe(true);
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('removes its buttons as soon as visible is false', () => {
    const props = renderDialog();

    screen.rerender(<ConfirmDialog visible={false} {...props} />);

    expect(screen.queryByRole('button', { name: 'Yes' })).toBeNull();
  });
});

describe('ModalHost', () => {
  function createScreen(isSheetVisible: boolean) {
    return (
      <ModalHost>
        <Text>Screen content</Text>
        <ModalSheet visible={isSheetVisible} title="Sheet" footer={null} onDismiss={jest.fn()} />
      </ModalHost>
    );
  }

  test('hides the screen from screen readers while a sheet is open', () => {
    render(createScreen(true), { wrapper: ThemeProvider });

    expect(screen.queryByText('Screen content')).toBeNull();
    expect(screen.getByText('Sheet')).toBeOnTheScreen();
  });

  test('exposes the screen again once the sheet closes', () => {
    render(createScreen(true), { wrapper: ThemeProvider });

    screen.rerender(createScreen(false));

    expect(screen.getByText('Screen content')).toBeOnTheScreen();
  });
});

test('ActionSheet dismisses itself before it runs the action', () => {
  const calls: string[] = [];
  render(
    <ActionSheet
      visible
      title="Add a photo"
      actions={[
        { label: 'Take a photo', icon: 'photo-camera', onPress: () => calls.push('action') },
      ]}
      onDismiss={() => calls.push('dismiss')}
    />,
    { wrapper: ThemeProvider },
  );

  fireEvent.press(screen.getByRole('button', { name: 'Take a photo' }));

  expect(calls).toEqual(['dismiss', 'action']);
});
