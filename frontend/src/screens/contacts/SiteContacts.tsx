import type { ReactElement } from 'react';

import { ContactCard } from '../../components/contacts/ContactCard';
import { useSite } from '../../hooks/useContent';
import { useAppServices } from '../../hooks/useServices';

/** The site's public numbers, which the app knows without a session or a contact list. */
export function SiteContacts(): ReactElement {
  const site = useSite();
  const { dialer } = useAppServices();

  function renderContact(name: string, phone: string | null | undefined): ReactElement | null {
    if (!phone) return null;
    return (
      <ContactCard
        contact={{ kind: 'emergency', name, phone, extension: null, description: '' }}
        onPress={() => dialer.dialNumber(phone)}
      />
    );
  }

  return (
    <>
      {renderContact('Site security', site?.securityPhone)}
      {renderContact('Emergency services', site?.emergencyPhone)}
    </>
  );
}
