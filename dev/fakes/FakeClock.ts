import type { DeviceClock } from '../../app/src/types/adapters';

export class FakeClock implements DeviceClock {
  private monotonicTime = 0;

  constructor(private time: number) {}

  now(): number {
    return this.time;
  }

  getMonotonicTime(): number {
    return this.monotonicTime;
  }

  advanceTime(durationMs: number): void {
    this.time += durationMs;
    this.monotonicTime += durationMs;
  }

  /** Changes the wall clock alone, as a user does in the system settings. */
  setTime(time: number): void {
    this.time = time;
  }
}
