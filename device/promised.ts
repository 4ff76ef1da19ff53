// Lets a synchronous native call serve an asynchronous interface: what it throws is a rejection.

export function promised<Result>(call: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(call()));
}
