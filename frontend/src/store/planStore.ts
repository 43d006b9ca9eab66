import type { PlanDocument } from '../types/generated';

export interface PlanState {
  /** Undefined until a download has succeeded. */
  plans: PlanDocument[] | undefined;
  /** The file names of the images that are on the device. */
  imageNames: string[];
  /** Whether the latest download of the plans failed. */
  hasFailed: boolean;
  /** Whether `plans` exists in memory only. */
  hasWriteFailed: boolean;
}
