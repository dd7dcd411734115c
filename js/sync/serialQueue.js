/** Returns `enqueue(task)`, which runs tasks one at a time, in order, and settles as its task does. */
export function createSerialQueue() {
  let tail = Promise.resolve();
  return task => {
    const result = tail.then(task);
    tail = Promise.allSettled([result]);
    return result;
  };
}
