import { Fragment, type ReactElement } from 'react';

import { ScreenLayout, SectionLabel, StateMessage } from '../../components/common';
import { ContactCard } from '../../components/contacts/ContactCard';
import { useContent } from '../../hooks/useContent';
import { useAppServices } from '../../hooks/useServices';
import type { ContactKind, EmergencyContactList } from '../../types/generated';
import { AppHeader } from '../shared/AppHeader';
import { ContentStates } from '../shared/ContentStates';

const SECTIONS: { kind: ContactKind; label: string }[] = [
  { kind: 'emergency', label: 'Emergency' },
  { kind: 'nonEmergency', label: 'Non-emergency' },
];

export function ContactListScreen(): ReactElement {
  const contacts = useContent('/contacts');
  const { dialer } = useAppServices();

  function renderSections({ items }: EmergencyContactList): ReactElement | ReactElement[] {
    if (items.length === 0) {
      return (
        <StateMessage
          icon="call"
          title="No contacts yet"
          message="Your safety team hasn’t published any. In an emergency, call the emergency services."
        />
      );
    }
    return SECTIONS.map(({ kind, label }) => {
      const sectionContacts = items.filter((contact) => contact.kind === kind);
      return (
        <Fragment key={kind}>
          {sectionContacts.length > 0 && <SectionLabel>{label}</SectionLabel>}
          {sectionContacts.map((contact) => (
            <ContactCard
              key={contact.id}
              contact={contact}
              onPress={() => dialer.dialNumber(contact.phone, contact.extension)}
            />
          ))}
        </Fragment>
      );
    });
  }

  return (
    <ScreenLayout
      header={<AppHeader title="Emergency contacts" />}
      refreshing={contacts.isRefreshing}
      onRefresh={contacts.refreshContent}
    >
      <ContentStates content={contacts} name="contacts">
        {renderSections}
      </ContentStates>
    </ScreenLayout>
  );
}
