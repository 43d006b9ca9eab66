import type { Fake } from './FakeProcess';
import type { LinkAdapter } from '../../frontend/src/adapters/links';

export type OpenedLink =
  | { kind: 'dialer'; phone: string; extension: string | null }
  | { kind: 'sms'; phone: string; body: string }
  | { kind: 'mail'; address: string; subject: string; body: string }
  | { kind: 'browser'; url: string }
  | { kind: 'share'; body: string };

export interface LinkControls {
  getOpenedLinks(): OpenedLink[];
  /** Simulates a device with no app for any link. */
  setFailing(isFailing: boolean): void;
}

export function createFakeLinks(): Fake<LinkAdapter, LinkControls> {
  const openedLinks: OpenedLink[] = [];
  let isFailing = false;

  async function openLink(link: OpenedLink): Promise<void> {
    if (isFailing) throw new Error(`No app handles a link of kind "${link.kind}".`);
    openedLinks.push(link);
  }

  return {
    adapter: {
      openDialer: (phone, extension = null) => openLink({ kind: 'dialer', phone, extension }),
      openSmsComposer: (phone, body) => openLink({ kind: 'sms', phone, body }),
      openMailComposer: (address, subject, body) =>
        openLink({ kind: 'mail', address, subject, body }),
      openInAppBrowser: (url) => openLink({ kind: 'browser', url }),
      openShareSheet: (body) => openLink({ kind: 'share', body }),
    },
    controls: {
      getOpenedLinks: () => [...openedLinks],
      setFailing(nextValue) {
        isFailing = nextValue;
      },
    },
  };
}
