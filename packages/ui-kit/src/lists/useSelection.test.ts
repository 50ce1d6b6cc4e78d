import { act, renderHook } from '@testing-library/react-native';

import { useSelection } from './useSelection';

const ALL = Array.from({ length: 130 }, (_, at) => `Item ${at}`);

test('a long press starts selecting, taps then toggle, and "Select all" takes rows that were never drawn', async () => {
  const open = jest.fn();
  const { result } = renderHook(() => useSelection({ keyOf: String, everything: async () => ALL }));
  act(() => result.current.row('Item 1', open).onLongPress());
  act(() => result.current.row('Item 2', open).onPress());
  act(() => result.current.row('Item 1', open).onPress());
  expect(result.current.items).toEqual(['Item 2']);
  expect(open).not.toHaveBeenCalled();

  await act(async () => result.current.bar!.actions[0]!.onPress());
  expect(result.current.bar!.count).toBe(130);
});
