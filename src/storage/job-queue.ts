export type JobQueue = <T>(job: () => PromiseLike<T>) => Promise<T>;

/** Returns a function that runs jobs one at a time, in order. A failed job stops no later one. */
export function createJobQueue(): JobQueue {
  let lastJob: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = lastJob.then(job);
    lastJob = result.catch(() => undefined);
    return result;
  };
}
