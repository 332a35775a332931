/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const BATCH_SIZE = 2000;

/** Calls `onProgress`, then yields to the event loop so that the new value is painted. */
export async function reportProgress(onProgress: ProgressListener | undefined, fraction: number): Promise<void> {
  if (!onProgress) return;
  onProgress(fraction);
  await new Promise((resolve) => setTimeout(resolve, 0));
}

/** Maps the progress of one stage onto the interval from `start` to `end` of the whole job. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener | undefined {
  return onProgress && ((fraction) => onProgress(start + fraction * (end - start)));
}

export async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => void | Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    if (offset > 0) await reportProgress(onProgress, offset / items.length);
    await processBatch(items.slice(offset, offset + BATCH_SIZE));
  }
}
