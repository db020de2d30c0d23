/**
 * Returns a function that runs `operation` once every earlier operation has settled, and resolves
 * or rejects with its result.
 */
export function createSerialExecutor() {
  let previousOperation = Promise.resolve();

  return function runSerially(operation) {
    const result = previousOperation.then(() => operation());
    previousOperation = Promise.allSettled([result]);
    return result;
  };
}
