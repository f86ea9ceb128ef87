import { createCleanupScope } from './cleanupScope';

test('runs cleanups in reverse order', () => {
  const scope = createCleanupScope();
  const order: number[] = [];
  scope.add(() => order.push(1));
  scope.add(() => order.push(2));

  scope.dispose();

  expect(order).toEqual([2, 1]);
});

test('runs the remaining cleanups when one throws', () => {
  const scope = createCleanupScope();
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const wipeKey = jest.fn();
  scope.add(wipeKey);
  scope.add(() => {
    throw new Error('cleanup failed');
  });

  scope.dispose();

  expect(logError).toHaveBeenCalledWith(expect.any(String), new Error('cleanup failed'));
  expect(wipeKey).toHaveBeenCalledTimes(1);
});

test('runs a cleanup at once when it is added after disposal', () => {
  const scope = createCleanupScope();
  const cleanup = jest.fn();
  scope.dispose();

  scope.add(cleanup);

  expect(cleanup).toHaveBeenCalledTimes(1);
});
