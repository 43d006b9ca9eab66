export interface HapticAdapter {
  playHaptic(pattern: 'light' | 'success' | 'warning'): void;
}
