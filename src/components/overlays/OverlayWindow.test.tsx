import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

// The extension selects the Android file. Jest resolves the iOS one by default.
const { OverlayWindow } = jest.requireActual('./OverlayWindow.tsx');

function renderWindow(onClose = jest.fn()) {
  return render(
    <OverlayWindow label="Sort by" onClose={onClose}>
      <View testID="content" />
    </OverlayWindow>,
  );
}

describe('OverlayWindow on Android', () => {
  it('mounts its content only after the window is shown', async () => {
    await renderWindow();
    expect(screen.queryByTestId('content')).not.toBeOnTheScreen();

    await fireEvent(screen.getByLabelText('Sort by'), 'show');

    expect(screen.getByTestId('content')).toBeOnTheScreen();
  });

  it('closes on the back button', async () => {
    const onClose = jest.fn();
    await renderWindow(onClose);

    await fireEvent(screen.getByLabelText('Sort by'), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
