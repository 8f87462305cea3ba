import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { ContainerContext } from '@/state';

import { useVolume, useVolumeIds } from './useVolumes';

/** Counts the renders that a rise in the file count of volume `b` causes. */
function countRendersOnProgress(useHook) {
  const createStatus = (fileCount) => ({
    volumes: [
      { id: 'a', fileCount: 10 },
      { id: 'b', fileCount },
    ],
  });
  const container = { indexStatus: createStore(() => createStatus(0)) };
  const useObservedHook = jest.fn(useHook);
  renderHook(useObservedHook, {
    wrapper: ({ children }) => <ContainerContext value={container}>{children}</ContainerContext>,
  });
  useObservedHook.mockClear();

  act(() => container.indexStatus.setState(createStatus(500)));
  return useObservedHook.mock.calls.length;
}

test('progress on a volume renders its own row once', () => {
  expect(countRendersOnProgress(() => useVolume('b'))).toBe(1);
});

test('progress on a volume does not render the row of another', () => {
  expect(countRendersOnProgress(() => useVolume('a'))).toBe(0);
});

test('progress on a volume does not render the list', () => {
  expect(countRendersOnProgress(() => useVolumeIds(() => true))).toBe(0);
});
