import {useEffect, useState} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** False just after mounting, when a touch is the second tap of a double tap. */
export function useAcceptsTouches(): boolean {
  const [acceptsTouches, setAcceptsTouches] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => setAcceptsTouches(true),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return acceptsTouches;
}
