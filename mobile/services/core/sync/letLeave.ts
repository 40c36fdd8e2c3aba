/** Gives a request a moment to leave before other work starts. Its failure shows when it is awaited. */
export async function letLeave(request: Promise<unknown>): Promise<void> {
  await Promise.race([
    request.catch(() => undefined),
    new Promise((resolve) => setTimeout(resolve, 1)),
  ]);
}
