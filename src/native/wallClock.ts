/**
 * The pickers run in UTC, which has no daylight saving transitions, so every wall-clock value
 * exists exactly once whatever the phone's own time zone is.
 */
export const PICKER_TIME_ZONE = 'UTC';

export function parseWallClock(value: string): Date {
  return new Date(`${value}:00Z`);
}

export function formatWallClock(date: Date): string {
  return date.toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}
