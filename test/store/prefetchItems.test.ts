import { prefetchItems } from '../../src/store/jobs/prefetchItems';

async function* generateNumbers(producedNumbers: number[], failingNumber?: number) {
  for (const number of [1, 2, 3]) {
    if (number === failingNumber) {
      throw new Error(`Number ${number} failed`);
    }
    producedNumbers.push(number);
    yield number;
  }
}

const waitForPendingPromises = () => new Promise(resolve => setImmediate(resolve));

test('prefetchItems yields every item in order', async () => {
  const numbers = [];

  for await (const number of prefetchItems(generateNumbers([]))) {
    numbers.push(number);
  }

  expect(numbers).toEqual([1, 2, 3]);
});

test('prefetchItems stays exactly one item ahead', async () => {
  const producedNumbers = [];

  await prefetchItems(generateNumbers(producedNumbers)).next();
  await waitForPendingPromises();

  expect(producedNumbers).toEqual([1, 2]);
});

test('prefetchItems reports a failure when the caller asks for that item', async () => {
  const numbers = prefetchItems(generateNumbers([], 2));

  await numbers.next();
  await waitForPendingPromises();

  await expect(numbers.next()).rejects.toThrow('Number 2 failed');
});
