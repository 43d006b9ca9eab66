export interface PickedContact {
  name: string | null;
  phones: string[];
  emails: string[];
}

export interface ContactPickerAdapter {
  /** Resolves to null when the user closes the picker. Rejects when access is denied. */
  pickContact(): Promise<PickedContact | null>;
}
