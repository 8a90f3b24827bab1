import type { CrashReporter } from '../../app/src/types/adapters';

export class FakeCrashReporter implements CrashReporter {
  readonly errors: unknown[] = [];

  reportError(error: unknown): void {
    this.errors.push(error);
  }
}
