import type { HapticAdapter } from '../../frontend/src/adapters/haptics';
import type { Fake } from './FakeProcess';

export interface HapticControls {
  getPlayedPatterns(): string[];
}

export function createFakeHaptics(): Fake<HapticAdapter, HapticControls> {
  const playedPatterns: string[] = [];
  return {
    adapter: { playHaptic: (pattern) => void playedPatterns.push(pattern) },
    controls: { getPlayedPatterns: () => [...playedPatterns] },
  };
}
