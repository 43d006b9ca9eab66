import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common';
import { TextLink } from '../../components/tips/TextLink';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSecurityCall } from '../../hooks/useDialer';
import { spacing } from '../../theme';

export function OtherWaysToReport(): ReactElement {
  const navigation = useAppNavigation();
  const callSecurity = useSecurityCall() ?? (() => navigation.navigate('Contacts'));
  return (
    <View style={styles.container}>
      <AppText variant="detail" tone="secondary" align="center">
        Tips may not be read straight away. If anyone is in danger now, press Panic.
      </AppText>
      <View style={styles.links}>
        <TextLink icon="call" label="Call security" onPress={callSecurity} />
        <TextLink
          icon="chat"
          label="Chat with dispatch"
          onPress={() => navigation.navigate('Chat')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: 'auto', marginBottom: -spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
