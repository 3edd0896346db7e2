/** Returns `runExclusively(operation)`, which starts an operation once every earlier one has settled. */
export function createMutex() {
  let lastOperation = Promise.resolve();
  return function runExclusively(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  };
}
