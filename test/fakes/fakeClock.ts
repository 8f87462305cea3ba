import type { Clock } from '@/services';

/** Follows the system time until a time is set, and stands still afterwards. */
export class FakeClock implements Clock {
  private fixedTime: number | undefined;

  constructor(fixedTime?: number) {
    this.fixedTime = fixedTime;
  }

  getTime(): number {
    return this.fixedTime ?? Date.now();
  }

  setTime(time: number): void {
    this.fixedTime = time;
  }

  advanceTime(durationMs: number): void {
    this.setTime(this.getTime() + durationMs);
  }
}
