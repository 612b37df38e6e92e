import {startTransition, useEffect, useState, type ReactElement} from 'react';

type Props = {children: ReactElement[]};

// The first batch fills a screen even if every child is one short line.
const BATCH_SIZE = 30;

/** Mounts children in batches, so that a long text opens as quickly as a short one. */
export function IncrementalChildren({children}: Props) {
  const [mountedCount, setMountedCount] = useState(BATCH_SIZE);
  useEffect(() => {
    if (mountedCount < children.length) {
      startTransition(() => setMountedCount(mountedCount + BATCH_SIZE));
    }
  }, [mountedCount, children.length]);
  return children.slice(0, mountedCount);
}
