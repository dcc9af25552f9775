const TIME_SLICE_MS = 25;

/** Awaited between the steps of a long task. It lets the screen update, and rejects on abort. */
export type Checkpoint = () => Promise<void>;

export function createCheckpoint(signal?: AbortSignal): Checkpoint {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      // React Native runs setImmediate as a microtask, so only a timer lets touches through.
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    if (signal?.aborted) throw new Error('The export was aborted');
  };
}
