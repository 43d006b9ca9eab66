import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { EmergencyContact } from '../../types/generated';
import { formatDialableNumber } from '../../utils/phoneNumbers';
import { AppText, IconCircle, SurfaceCard } from '../common';

interface ContactCardProps {
  contact: Pick<EmergencyContact, 'kind' | 'name' | 'description' | 'phone' | 'extension'>;
  onPress: () => void;
}

export function ContactCard({ contact, onPress }: ContactCardProps): ReactElement {
  const tone = contact.kind === 'emergency' ? 'danger' : 'primary';
  const number = formatDialableNumber(contact.phone, contact.extension);
  return (
    <SurfaceCard
      onPress={onPress}
      aria-label={`Call ${contact.name}, ${number}. ${contact.description}`}
      style={styles.card}
    >
      <IconCircle icon="call" tone={tone} size={48} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{contact.name}</AppText>
        {contact.description !== '' && (
          <AppText variant="detail" tone="secondary">
            {contact.description}
          </AppText>
        )}
        <AppText variant="label" tone={tone}>
          {number}
        </AppText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
