import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { PersistentStore } from '../../src/services/storage/PersistentStore';

const VERSION_1_TEXT = '{"version":1,"state":{"entries":["panic"]}}';

async function createStoreOverVersion1() {
  const { adapters, controls } = createFakeDevice();
  await adapters.storage.setItem('queue', VERSION_1_TEXT);
  const store = new PersistentStore(adapters.storage, 'queue', {
    entries: [] as string[],
    addedField: 0,
  });
  return { store, storage: controls.storage };
}

test('format version 1 opens whole, and a field added since gets its initial value', async () => {
  const { store } = await createStoreOverVersion1();

  await store.loadState();

  expect(store.getState()).toEqual({ entries: ['panic'], addedField: 0 });
});

test('a store that could not be read never overwrites the stored state', async () => {
  const { store, storage } = await createStoreOverVersion1();
  storage.setReadsFailing(true);
  await expect(store.loadState()).rejects.toThrow();

  await store.saveState({ entries: [] });

  expect(storage.getEntries()).toEqual({ queue: VERSION_1_TEXT });
});

test('a failed write is reported', async () => {
  const { store, storage } = await createStoreOverVersion1();
  await store.loadState();
  storage.setWritesFailing(true);

  expect(await store.saveState({ entries: [] })).toBe(false);
});
