const MAX_WAIT_MS = 4000;

/**
 * Runs the tasks of each key one at a time, in order. A task that waited longer than `MAX_WAIT_MS`
 * is rejected without running, which bounds the backlog while the database hangs.
 */
export class KeyedQueue {
  private readonly tails = new Map<string, Promise<void>>();

  runTask<Result>(key: string, task: () => Result | Promise<Result>): Promise<Result> {
    const enqueuedAt = performance.now();
    const result = (this.tails.get(key) ?? Promise.resolve()).then(() => {
      if (performance.now() - enqueuedAt > MAX_WAIT_MS) {
        throw new Error(`The task waited in the queue for more than ${MAX_WAIT_MS} ms`);
      }
      return task();
    });
    const tail = Promise.allSettled([result]).then(() => {
      if (this.tails.get(key) === tail) {
        this.tails.delete(key);
      }
    });
    this.tails.set(key, tail);
    return result;
  }

  async waitUntilIdle(): Promise<void> {
    while (this.tails.size > 0) {
      await Promise.all(this.tails.values());
    }
  }
}
