import { Dimensions } from 'react-native';

export interface FontScaleControls {
  /** Sets the `fontScale` that layouts read. It does not resize any text. */
  setScale(scale: number): void;
}

/** A browser always reports a font scale of 1. Call this before any component subscribes. */
export function installFontScale(): FontScaleControls {
  let fontScale = 1;
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
  return {
    setScale(scale) {
      fontScale = scale;
      visualViewport?.dispatchEvent(new Event('resize'));
    },
  };
}
