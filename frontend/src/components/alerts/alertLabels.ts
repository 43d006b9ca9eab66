import type { Tone } from '../../theme';
import type { Notification, Severity } from '../../types/generated';
import type { NotificationStatus } from '../../types/notifications';
import { getNotificationStatus, isPushPreview } from '../../utils/notifications';
import type { IconName } from '../common';

export interface AlertLabel {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const SEVERITY_LABELS: Record<Severity, AlertLabel> = {
  info: { label: 'Notice', tone: 'primary', icon: 'info' },
  warning: { label: 'Warning', tone: 'warning', icon: 'error' },
  emergency: { label: 'Emergency', tone: 'danger', icon: 'warning' },
};

export const STATUS_LABELS: Record<NotificationStatus, AlertLabel> = {
  active: { label: 'Active', tone: 'primary', icon: 'sensors' },
  ended: { label: 'All clear', tone: 'success', icon: 'check-circle' },
  expired: { label: 'Expired', tone: 'neutral', icon: 'schedule' },
};

export const DRILL_LABEL: AlertLabel = { label: 'Drill', tone: 'neutral', icon: 'school' };

const PREVIEW_LABEL: AlertLabel = { label: 'Preview', tone: 'neutral', icon: 'cloud-download' };

/** The status of an alert known only from a push is unknown, so it reads "Preview". */
export function getStatusLabel(notification: Notification, now: number): AlertLabel {
  if (isPushPreview(notification)) return PREVIEW_LABEL;
  const status = getNotificationStatus(notification, now);
  if (status !== 'active') return STATUS_LABELS[status];
  return { ...STATUS_LABELS.active, tone: SEVERITY_LABELS[notification.severity].tone };
}

export function formatAlertTitle({ title, drill }: Notification): string {
  return drill ? `DRILL: ${title}` : title;
}
