import { createMemoryStorage } from '../../test/support/createMemoryStorage';
import { createSettingsStore } from './settingsStore';

function createStoreWithFailingFirstWrite() {
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('No space left on device'));
  return createSettingsStore(storage, { theme: 'system', weightUnit: 'kg' });
}

test('a change that cannot be stored is reverted', async () => {
  const store = createStoreWithFailingFirstWrite();
  await expect(store.getState().updateSettings({ theme: 'dark' })).rejects.toThrow('No space');
  expect(store.getState().settings.theme).toBe('system');
});

test('a failed change does not revert a concurrent one', async () => {
  const store = createStoreWithFailingFirstWrite();
  const { updateSettings } = store.getState();
  await Promise.allSettled([
    updateSettings({ theme: 'dark' }),
    updateSettings({ weightUnit: 'lb' }),
  ]);
  expect(store.getState().settings).toEqual({ theme: 'system', weightUnit: 'lb' });
});
