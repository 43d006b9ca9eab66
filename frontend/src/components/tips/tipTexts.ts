import type { Tone } from '../../theme';
import type { TipCategory } from '../../types/generated';
import type { AttentionReason, TipStatus } from '../../types/tips';
import type { IconName } from '../common';

interface StatusText {
  label: string;
  detail: string;
  icon: IconName;
  tone: Tone;
}

export const CATEGORY_TEXTS: Record<TipCategory, { label: string; icon: IconName }> = {
  suspicious: { label: 'Suspicious', icon: 'visibility' },
  hazard: { label: 'Hazard', icon: 'warning' },
  theft: { label: 'Theft', icon: 'lock-open' },
  harassment: { label: 'Harassment', icon: 'front-hand' },
  other: { label: 'Other', icon: 'edit-note' },
};

export const STATUS_TEXTS: Record<TipStatus, StatusText> = {
  queued: {
    label: 'Not sent yet',
    detail: 'Saved on this phone. It will be sent when the app is open and has a connection.',
    icon: 'schedule',
    tone: 'warning',
  },
  sending: {
    label: 'Sending',
    detail: 'Keep the app open until your tip has been sent.',
    icon: 'cloud-upload',
    tone: 'warning',
  },
  refused: {
    label: 'Not accepted',
    detail: 'Security hasn’t received this tip.',
    icon: 'error',
    tone: 'danger',
  },
  submitted: {
    label: 'Submitted',
    detail: 'Your tip was delivered and is waiting for security to pick it up.',
    icon: 'done',
    tone: 'primary',
  },
  received: {
    label: 'Received',
    detail: 'Security has confirmed that they have your tip.',
    icon: 'done-all',
    tone: 'success',
  },
  inReview: {
    label: 'In review',
    detail: 'Security is looking into your tip.',
    icon: 'manage-search',
    tone: 'success',
  },
  closed: {
    label: 'Closed',
    detail: 'Security has closed this tip. If there’s more to tell, report a new one.',
    icon: 'task-alt',
    tone: 'neutral',
  },
};

export const ATTENTION_TEXTS: Record<AttentionReason, Omit<StatusText, 'detail'>> = {
  refusedTip: { label: 'Edit it to send it again', icon: 'edit', tone: 'danger' },
  refusedAnswer: { label: 'Your reply wasn’t sent', icon: 'error', tone: 'danger' },
  question: { label: 'Security has written to you', icon: 'mark-chat-unread', tone: 'primary' },
};

const REFUSAL_TEXTS: Record<string, string> = {
  text_too_short: 'The text is too short.',
  text_too_long: 'The text is too long.',
  too_many_photos: 'A tip can have up to 3 photos.',
  photo_too_large: 'One of the photos is over 5 MB.',
  photo_too_many_pixels: 'One of the photos is too large.',
  payload_too_large: 'The photos are too large.',
  photo_not_jpeg: 'One of the photos couldn’t be read.',
  photo_missing: 'One of the photos is no longer on this phone.',
  tip_closed: 'Security has closed this tip.',
  too_many_replies: 'This tip can’t take any more replies.',
};

export function describeRefusal(refusalCode: string): string {
  return REFUSAL_TEXTS[refusalCode] ?? 'It couldn’t be accepted as it is.';
}
