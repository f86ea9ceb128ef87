type SerialQueue = (task: () => Promise<unknown>) => Promise<void>;

/** Returns a function that runs each task after the previous one has settled. */
export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();

  return async (task) => {
    const result = tail.then(task);
    tail = Promise.allSettled([result]);
    await result;
  };
}
