export interface RetryingTask {
  /** Schedules a run, unless one is scheduled already. It never shortens a backoff. */
  scheduleRun(delayMs: number): void;
  /** Runs at once, or right after the run in progress, and resets the backoff. */
  runNow(): void;
  stop(): void;
}

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/** Exponential, with jitter so that phones do not all return together after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}

/** Runs `task` on request, one run at a time, and retries it until it resolves. */
export function createRetryingTask(task: () => Promise<void>): RetryingTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRunning = false;
  let isStopped = false;
  /** The delay of a run that was requested during the current one. */
  let nextDelayMs: number | undefined;

  function scheduleRun(delayMs: number): void {
    if (isStopped) return;
    if (isRunning) nextDelayMs = Math.min(delayMs, nextDelayMs ?? delayMs);
    else timer ??= setTimeout(runTask, delayMs);
  }

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  async function runTask(): Promise<void> {
    timer = undefined;
    nextDelayMs = undefined;
    isRunning = true;
    try {
      await task();
      failureCount = 0;
    } catch {
      nextDelayMs = getRetryDelayMs(++failureCount);
    }
    isRunning = false;
    if (nextDelayMs !== undefined) scheduleRun(nextDelayMs);
  }

  return {
    scheduleRun,
    runNow() {
      failureCount = 0;
      cancelTimer();
      scheduleRun(0);
    },
    stop() {
      isStopped = true;
      cancelTimer();
    },
  };
}
