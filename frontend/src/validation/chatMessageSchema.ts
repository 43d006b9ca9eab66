import { z } from 'zod';

const MAX_MESSAGE_LENGTH = 1000;

export const chatMessageSchema = z
  .string()
  .trim()
  .superRefine((text, context) => {
    // The server counts code points, whereas `text.length` counts an emoji twice.
    const excessCount = Array.from(text).length - MAX_MESSAGE_LENGTH;
    if (excessCount > 0)
      context.addIssue(`The limit is 1,000 characters. Remove ${excessCount} to send.`);
  });
