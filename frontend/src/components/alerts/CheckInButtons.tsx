import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { CheckInStatus } from '../../types/generated';
import { ActionButton, AppText, ButtonRow } from '../common';

interface CheckInButtonsProps {
  onAnswer: (status: CheckInStatus) => void;
}

export function CheckInButtons({ onAnswer }: CheckInButtonsProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="rowTitle" align="center">
        Let security know how you are
      </AppText>
      <ButtonRow>
        <ActionButton
          variant="outline"
          tone="danger"
          label="I need help"
          onPress={() => onAnswer('needHelp')}
        />
        <ActionButton
          tone="success"
          icon="check-circle"
          label="I’m safe"
          onPress={() => onAnswer('safe')}
        />
      </ButtonRow>
      <ActionButton variant="text" label="I’m not on site" onPress={() => onAnswer('offSite')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
