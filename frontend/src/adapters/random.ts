export interface RandomAdapter {
  /** Returns a version 4 UUID from a cryptographically secure source. */
  createUuid(): string;
}
