import { createFakePorts } from '../../../test/support/fake-ports';
import { createTransactionalStorage } from './transactional-storage';

const PREVIOUS_TEXTS = { first: 'old 1', third: 'old 3' };
const NEXT_TEXTS = { first: 'new 1', second: 'new 2', third: 'new 3' };

/** `onWrite` receives the number of earlier writes. The journal is the first write. */
function createDeviceStorage(onWrite = () => {}) {
  const { storage } = createFakePorts();
  const { write } = storage;
  let writeCount = 0;
  storage.values = new Map(Object.entries(PREVIOUS_TEXTS));
  storage.write = (key, text) => {
    onWrite(writeCount++);
    return write(key, text);
  };
  return storage;
}

test('a transaction writes every key and leaves no journal', () => {
  const device = createDeviceStorage();

  createTransactionalStorage(device).writeAll(NEXT_TEXTS);

  expect(Object.fromEntries(device.values)).toEqual(NEXT_TEXTS);
});

test.each([1, 2, 3])('a process that ends after %i writes is rolled back at launch', (limit) => {
  const device = createDeviceStorage((writeCount) => {
    if (writeCount === limit) throw new Error('Process ended');
  });
  expect(() => createTransactionalStorage(device).writeAll(NEXT_TEXTS)).toThrow('Process ended');

  createTransactionalStorage(device);

  expect(Object.fromEntries(device.values)).toEqual(PREVIOUS_TEXTS);
});

describe.each([0, 1, 2, 3])('when storage is full after %i writes', (limit) => {
  let device;
  let storage;

  beforeEach(() => {
    device = createDeviceStorage((writeCount) => {
      if (writeCount === limit) device.isFull = true;
    });
    storage = createTransactionalStorage(device);
    storage.writeAll(NEXT_TEXTS);
  });

  test('a restart reads the previous values although nothing can be written', () => {
    const { read } = createTransactionalStorage(device);

    expect(Object.keys(NEXT_TEXTS).map(read)).toEqual(['old 1', undefined, 'old 3']);
  });

  test('the next successful write completes the rollback first', () => {
    device.isFull = false;

    storage.write('third', 'later');

    expect(Object.fromEntries(device.values)).toEqual({ ...PREVIOUS_TEXTS, third: 'later' });
  });
});
