import { act, renderHook } from '@testing-library/react-native';
import type { LayoutChangeEvent } from 'react-native';

import { useWrapDetection } from './useWrapDetection';

it.each([
  [[0], false],
  [[0, 60], true],
  [[60, 0], true],
])('after the item offsets %j, hasWrapped is %s', async (offsets, expected) => {
  const { result } = await renderHook(useWrapDetection);

  for (const y of offsets) {
    await act(() =>
      result.current.detectWrap({ nativeEvent: { layout: { y } } } as LayoutChangeEvent),
    );
  }

  expect(result.current.hasWrapped).toBe(expected);
});
