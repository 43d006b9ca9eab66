import type { Fake } from './FakeProcess';
import type { HapticAdapter } from '../../frontend/src/adapters/haptics';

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
