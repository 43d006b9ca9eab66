import type { ReactElement, ReactNode } from 'react';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ModalSheet } from './ModalSheet';
import type { Tone } from '../../theme';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The tone of the icon and the confirm button. */
  tone?: Tone;
  icon?: IconName;
  /** Shows a spinner in the confirm button. */
  loading?: boolean;
  onConfirm: () => void;
  /** Also called on a backdrop press and Android's back button. */
  onCancel: () => void;
  /** Shown below the message, such as an error banner. */
  children?: ReactNode;
}

/** Asks a yes-or-no question in a modal sheet; the caller clears `visible` in both callbacks. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  tone = 'primary',
  icon,
  loading,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  return (
    <ModalSheet
      visible={visible}
      title={title}
      onDismiss={onCancel}
      leading={icon && <IconCircle icon={icon} tone={tone} size={56} />}
      footer={
        <>
          <ActionButton label={confirmLabel} tone={tone} loading={loading} onPress={onConfirm} />
          <ActionButton label={cancelLabel} variant="tinted" tone="neutral" onPress={onCancel} />
        </>
      }
    >
      <AppText tone="secondary">{message}</AppText>
      {children}
    </ModalSheet>
  );
}
