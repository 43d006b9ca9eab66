export type PhotoSource = 'camera' | 'library';

export interface PhotoPickerAdapter {
  /**
   * Resolves to at most `limit` temporary files, re-encoded as upright JPEGs without metadata.
   * The list is empty when the user cancels. `camera` requires the camera permission.
   */
  pickPhotos(source: PhotoSource, limit: number): Promise<{ uri: string; byteCount: number }[]>;
}
