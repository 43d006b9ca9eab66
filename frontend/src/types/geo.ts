export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationFix extends Coordinates {
  /** Radius of uncertainty in metres. */
  accuracyM: number;
  /** ISO 8601 time at which the device measured the position. */
  at: string;
}
