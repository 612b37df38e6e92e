import moment, {type Moment} from 'moment';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

const MINUTE_MS = 60_000;

/** The current time, updated every minute and when the app returns to the foreground. */
export function useCurrentMinute(): Moment {
  const [now, setNow] = useState(() => moment());
  useEffect(() => {
    const updateTime = () => setNow(moment());
    const timer = setInterval(updateTime, MINUTE_MS);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return now;
}
