import type { ReactElement } from 'react';

import { ActionButton } from './ActionButton';
import type { IconName } from './Icon';
import { InfoRow } from './InfoRow';
import { ModalSheet } from './ModalSheet';
import type { Tone } from '../../theme';

export interface SheetAction {
  label: string;
  detail?: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

interface ActionSheetProps {
  visible: boolean;
  title: string;
  actions: readonly SheetAction[];
  cancelLabel?: string;
  /** Called on cancel, a backdrop press, Android's back button, and before an action's `onPress`. */
  onDismiss: () => void;
}

/** A menu of actions in a modal sheet. */
export function ActionSheet({
  visible,
  title,
  actions,
  cancelLabel = 'Cancel',
  onDismiss,
}: ActionSheetProps): ReactElement {
  return (
    <ModalSheet
      visible={visible}
      title={title}
      onDismiss={onDismiss}
      footer={
        <ActionButton label={cancelLabel} variant="tinted" tone="neutral" onPress={onDismiss} />
      }
    >
      {actions.map(({ label, onPress, ...rowProps }) => (
        <InfoRow
          key={label}
          title={label}
          {...rowProps}
          onPress={() => {
            onDismiss();
            onPress();
          }}
        />
      ))}
    </ModalSheet>
  );
}
