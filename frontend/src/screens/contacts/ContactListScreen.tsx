import { Fragment, type ReactElement } from 'react';

import { SiteContacts } from './SiteContacts';
import { NoticeBanner, ScreenLayout, SectionLabel, StateMessage } from '../../components/common';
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
  const needsSignIn = !contacts.body && !contacts.refreshContent;

  function renderSections({ items }: EmergencyContactList): ReactElement | ReactElement[] {
    if (items.length === 0) {
      return (
        <StateMessage
          icon="call"
          title="No contact list yet"
          message="Your safety team hasn’t published one. In an emergency, call the emergency services."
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
      {!contacts.body?.items.length && <SiteContacts />}
      {needsSignIn ? (
        <NoticeBanner
          tone="neutral"
          icon="cloud-download"
          message="Sign in once to save the site’s full contact list on this phone."
        />
      ) : (
        <ContentStates content={contacts} name="contacts">
          {renderSections}
        </ContentStates>
      )}
    </ScreenLayout>
  );
}
