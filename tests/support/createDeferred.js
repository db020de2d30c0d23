/** Returns `{ promise, resolve }`. Node 20 has no Promise.withResolvers. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}
