import { type ReactElement, useMemo } from 'react';
import Markdown from 'react-native-markdown-display';

import { MarkdownContext, type MarkdownOptions } from './markdownContext';
import { RENDER_RULES } from './renderRules';
import { markdownParser } from '../../utils/markdown';

interface MarkdownViewProps extends MarkdownOptions {
  source: string;
}

/** Renders a plan or an article. HTML in `source` is shown as text. */
export function MarkdownView({
  source,
  images,
  phoneSettings,
  onLinkPress,
}: MarkdownViewProps): ReactElement {
  const options = useMemo(
    () => ({ images, phoneSettings, onLinkPress }),
    [images, phoneSettings, onLinkPress],
  );
  // The options go through a context, because `Markdown` remounts every node when a prop changes.
  return (
    <MarkdownContext value={options}>
      <Markdown markdownit={markdownParser} rules={RENDER_RULES}>
        {source}
      </Markdown>
    </MarkdownContext>
  );
}
