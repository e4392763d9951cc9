const FIRST_MS = 500;
const LONGEST_MS = 15_000;

/** Runs something again after ever longer waits. They vary, so a crew does not return at once. */
export class Backoff {
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly retry: () => void) {}

  failed(): void {
    if (this.timer) return;
    const longest = Math.min(FIRST_MS * 2 ** this.failures, LONGEST_MS);
    this.failures += 1;
    this.timer = setTimeout(
      () => {
        this.timer = undefined;
        this.retry();
      },
      longest * (0.5 + Math.random() / 2),
    );
  }

  reset(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.failures = 0;
  }
}
