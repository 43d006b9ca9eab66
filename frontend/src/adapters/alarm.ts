/** A looping alarm that plays in silent mode and in the background. */
export interface AlarmAdapter {
  startAlarm(): Promise<void>;
  stopAlarm(): Promise<void>;
}
