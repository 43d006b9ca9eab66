import { createContext, use } from 'react';

import type { LinkTarget, PhoneSettings } from '../../utils/links';

export interface StoredImage {
  /** The destination in the Markdown source. */
  reference: string;
  uri: string;
  width: number;
  height: number;
}

export interface MarkdownOptions {
  /** Any other image is shown as missing, so the text can never cause a request. */
  images?: StoredImage[];
  /** Without it, only numbers in international format are tappable. */
  phoneSettings: PhoneSettings | undefined;
  onLinkPress: (target: LinkTarget) => void;
}

export const MarkdownContext = createContext<MarkdownOptions | null>(null);

export function useMarkdownOptions(): MarkdownOptions {
  const options = use(MarkdownContext);
  if (!options) throw new Error('useMarkdownOptions requires a MarkdownContext value.');
  return options;
}
