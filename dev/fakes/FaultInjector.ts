interface Fault<Operation> {
  operation: Operation;
  targetPattern?: RegExp;
  apply(): Promise<void>;
}

/**
 * Makes the operations of a fake fail, slow down or stall. With `targetPattern`, a fault applies
 * only to calls whose key, path or URI matches it.
 */
export class FaultInjector<Operation extends string> {
  private readonly faults = new Set<Fault<Operation>>();

  failCalls(operation: Operation, targetPattern?: RegExp): void {
    this.faults.add({
      operation,
      targetPattern,
      apply: () => Promise.reject(new Error(`injected failure of ${operation}`)),
    });
  }

  failNextCall(operation: Operation, targetPattern?: RegExp): void {
    const fault = {
      operation,
      targetPattern,
      apply: async () => {
        this.faults.delete(fault);
        throw new Error(`injected failure of ${operation}`);
      },
    };
    this.faults.add(fault);
  }

  delayCalls(operation: Operation, delayMs: number, targetPattern?: RegExp): void {
    this.faults.add({
      operation,
      targetPattern,
      apply: () => new Promise((resolve) => setTimeout(resolve, delayMs)),
    });
  }

  /** Keeps calls pending until the returned function is called. */
  stallCalls(operation: Operation, targetPattern?: RegExp): () => void {
    const resolvers: (() => void)[] = [];
    const fault = {
      operation,
      targetPattern,
      apply: () => new Promise<void>((resolve) => resolvers.push(resolve)),
    };
    this.faults.add(fault);
    return () => {
      this.faults.delete(fault);
      for (const resolve of resolvers) resolve();
    };
  }

  clearFaults(): void {
    this.faults.clear();
  }

  /** A fake awaits this before the operation takes effect. */
  async applyFaults(operation: Operation, target = ''): Promise<void> {
    for (const fault of [...this.faults]) {
      const matchesTarget = fault.targetPattern?.test(target) ?? true;
      if (fault.operation === operation && matchesTarget) await fault.apply();
    }
  }
}
