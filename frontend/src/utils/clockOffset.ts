/** Converts a server timestamp to epoch milliseconds of the phone's clock. */
export function toDeviceTime(serverTimestamp: string, clockOffsetMs: number): number {
  return Date.parse(serverTimestamp) - clockOffsetMs;
}
