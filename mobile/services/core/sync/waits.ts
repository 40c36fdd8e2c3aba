/** A request's reply, unless it is late or fails. A failure still shows when the request is awaited. */
export function within<T>(ms: number, request: Promise<T>): Promise<T | undefined> {
  return Promise.race([
    request.catch(() => undefined),
    new Promise<undefined>((resolve) => setTimeout(resolve, ms, undefined)),
  ]);
}

/** Gives a request a moment to leave before other work starts. */
export async function letLeave(request: Promise<unknown>): Promise<void> {
  await within(1, request);
}
