export interface BatteryAdapter {
  /** Resolves to a level from 0 to 1, or to null when the device does not report one. */
  getLevel(): Promise<number | null>;
}
