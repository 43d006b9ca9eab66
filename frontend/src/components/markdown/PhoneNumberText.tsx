import type { ReactNode } from 'react';

import { useMarkdownOptions } from './markdownContext';
import { MarkdownLink } from './MarkdownLink';
import { linkPhoneNumbers } from '../../utils/links';

const NO_BREAK_SPACE = '\u00a0';

/** Inline text whose phone numbers are tappable and stay on one line. */
export function PhoneNumberText({ text }: { text: string }): ReactNode {
  const { phoneSettings } = useMarkdownOptions();
  return linkPhoneNumbers(text, phoneSettings).map((part, index) =>
    part.target ? (
      <MarkdownLink key={index} target={part.target}>
        {part.text.replaceAll(' ', NO_BREAK_SPACE)}
      </MarkdownLink>
    ) : (
      part.text
    ),
  );
}
