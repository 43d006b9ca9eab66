export const DISPATCHER_GROUP = 'security-dispatch';
export const ADMINISTRATOR_GROUP = 'safety-administrators';

/** `id` is the OpenID Connect subject. Each e-mail address is also in the sample roster. */
export const TEST_LOGINS = [
  { id: 'sam', name: 'Sam Carter', email: 'sam.carter@example.com', title: 'Employee', groups: [] },
  {
    id: 'priya',
    name: 'Priya Nair',
    email: 'priya.nair@example.com',
    title: 'Employee',
    groups: [],
  },
  {
    id: 'dana',
    name: 'Dana Okafor',
    email: 'dana.okafor@example.com',
    title: 'Dispatcher',
    groups: [DISPATCHER_GROUP],
  },
  {
    id: 'ada',
    name: 'Ada Lindqvist',
    email: 'ada.lindqvist@example.com',
    title: 'Administrator',
    groups: [ADMINISTRATOR_GROUP],
  },
] as const;

export type TestLogin = (typeof TEST_LOGINS)[number];

export function findTestLogin(id: string): TestLogin | undefined {
  return TEST_LOGINS.find((login) => login.id === id);
}
