import {startTransition, useEffect, useState, type ReactElement} from 'react';

type Props = {children: ReactElement[]};

// The first batch fills a screen even if every child is one short line.
const MIN_BATCH_SIZE = 30;
// Each batch lays out all mounted children again, so equal batches would take quadratic time.
const GROWTH_RATE = 0.2;

/** Mounts children in batches, so that a long text opens as quickly as a short one. */
export function IncrementalChildren({children}: Props) {
  const [mountedCount, setMountedCount] = useState(MIN_BATCH_SIZE);
  useEffect(() => {
    if (mountedCount < children.length) {
      const batchSize = Math.max(
        MIN_BATCH_SIZE,
        Math.ceil(mountedCount * GROWTH_RATE),
      );
      startTransition(() => setMountedCount(mountedCount + batchSize));
    }
  }, [mountedCount, children.length]);
  return children.slice(0, mountedCount);
}
