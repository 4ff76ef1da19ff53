// Runs asynchronous work one piece at a time, in the order asked.

export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(work: () => Promise<Result>): Promise<Result> => {
    const result = last.then(work);
    // Settling to nothing keeps a large result from being held until the next call.
    const forget = () => undefined;
    last = result.then(forget, forget);
    return result;
  };
}
