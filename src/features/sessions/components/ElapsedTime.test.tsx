import { act } from '@testing-library/react-native';
import { addSeconds } from 'date-fns/addSeconds';

import { Text } from '@/components/Text';
import { pressControl } from '@tests/renderApp';
import { renderBookDetail } from '@tests/renderBookDetail';

jest.mock('@/components/Text', () => {
  const textModule = jest.requireActual('@/components/Text');
  return { ...textModule, Text: jest.fn(textModule.Text) };
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('re-renders only the timer text on a tick', async () => {
  const { clock } = await renderBookDetail();
  await pressControl('Log session');
  await pressControl('Start timer');
  await act(() => jest.advanceTimersByTime(1000));
  jest.mocked(Text).mockClear();

  clock.setNow(addSeconds(clock.getNow(), 1));
  await act(() => jest.advanceTimersByTime(1000));

  const renderedTexts = jest.mocked(Text).mock.calls.map(([props]) => props.children);
  expect(renderedTexts).toEqual(['00:01']);
});
