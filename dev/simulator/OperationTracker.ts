/** Tracks the app's database and HTTP operations, so that the clock never outruns them. */
export class OperationTracker {
  private readonly operations = new Set<Promise<unknown>>();

  async track<Result>(operation: Promise<Result>): Promise<Result> {
    this.operations.add(operation);
    try {
      return await operation;
    } finally {
      this.operations.delete(operation);
    }
  }

  /** Resolves when a turn of the event loop has passed with no operation running. */
  async waitUntilIdle(): Promise<void> {
    do {
      await Promise.allSettled(this.operations);
      await new Promise((resolve) => setTimeout(resolve));
    } while (this.operations.size > 0);
  }
}
