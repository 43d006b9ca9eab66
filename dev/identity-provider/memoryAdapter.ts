import type { Adapter, AdapterPayload } from 'oidc-provider';

/** Stores one of the provider's models. The provider itself checks each payload's expiry. */
export function createMemoryAdapter(): Adapter {
  const payloads = new Map<string, AdapterPayload>();
  return {
    upsert: async (id, payload) => void payloads.set(id, payload),
    destroy: async (id) => void payloads.delete(id),
    find: async (id) => payloads.get(id),
    findByUid: async (uid) => [...payloads.values()].find((payload) => payload.uid === uid),
    findByUserCode: async (code) =>
      [...payloads.values()].find(({ userCode }) => userCode === code),
    async consume(id) {
      payloads.set(id, { ...payloads.get(id), consumed: Math.floor(Date.now() / 1000) });
    },
    async revokeByGrantId(grantId) {
      for (const [id, payload] of payloads) {
        if (payload.grantId === grantId) payloads.delete(id);
      }
    },
  };
}
