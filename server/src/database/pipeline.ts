/**
 * Waits for statements that one transaction has sent together. One that fails takes all later ones
 * with it, so the earliest error is the one thrown.
 */
export async function pipelined(statements: Promise<unknown>[]): Promise<void> {
  for (const outcome of await Promise.allSettled(statements))
    if (outcome.status === 'rejected') throw outcome.reason;
}
