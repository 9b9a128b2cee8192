import { act, renderHook } from '@testing-library/react-native';

import { useExclusiveAction } from './useExclusiveAction';

const mockShowError = jest.fn();

jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key) => key }) }));
jest.mock('@/components/overlays/ToastProvider', () => ({
  useToast: () => ({ showError: mockShowError }),
}));

async function renderAction(action: () => unknown) {
  const { result } = await renderHook(() => useExclusiveAction(action));
  return result.current.runAction;
}

describe('useExclusiveAction', () => {
  it('ignores a call while the action is pending', async () => {
    const action = jest.fn().mockResolvedValue(undefined);
    const runAction = await renderAction(action);

    await act(() => Promise.all([runAction(), runAction()]));

    expect(action).toHaveBeenCalledTimes(1);
  });

  it('shows an error toast when the action rejects', async () => {
    const runAction = await renderAction(() => Promise.reject(new Error('Injected failure')));

    await act(runAction);

    expect(mockShowError).toHaveBeenCalledWith('recovery.crash.title');
  });

  it('runs again after a rejection', async () => {
    const action = jest.fn().mockRejectedValue(new Error('Injected failure'));
    const runAction = await renderAction(action);

    await act(runAction);
    await act(runAction);

    expect(action).toHaveBeenCalledTimes(2);
  });
});
