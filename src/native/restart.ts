import RNRestart from 'react-native-restart';

const RESTART_REASON = 'layoutDirection';

export function restartApp(): void {
  RNRestart.restart(RESTART_REASON);
}

/**
 * Whether restartApp started this run. iOS only reloads JavaScript, so it still
 * reports the link or notification that launched the process.
 */
export async function wasRestarted(): Promise<boolean> {
  return (await RNRestart.getReason()) === RESTART_REASON;
}
