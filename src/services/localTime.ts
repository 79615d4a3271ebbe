import { calculateLocalDate } from '../protocol/quota';

/** Positive east of Greenwich: Tokyo is 540. */
export function getUtcOffsetMinutes(): number {
  return -new Date().getTimezoneOffset();
}

/** Returns YYYY-MM-DD. */
export function getLocalDate(): string {
  return calculateLocalDate(Date.now(), getUtcOffsetMinutes());
}

export function getMillisecondsUntilMidnight(): number {
  return new Date().setHours(24, 0, 0, 0) - Date.now();
}
