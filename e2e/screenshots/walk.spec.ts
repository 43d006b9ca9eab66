import { expect, test } from '../support/friendFixtures';
import {
  alertSecurity,
  answerInvitation,
  fillMobileNumber,
  inviteFriend,
  MIDWAY_POSITION,
  SOUTH_GATE,
  startWatchedWalk,
  submitInvitation,
} from '../support/friendFlows';

test('the invitation', async ({ phone, page, friendPage, stack, captureScreen }) => {
  await phone.launchSignedIn();
  await phone.pressButton('Friend Walk');
  await captureScreen('walk-invite');
  await fillMobileNumber(phone, '0770');
  await phone.pressButton('Send invitation');
  await captureScreen('walk-invite-invalid');

  await page.evaluate(() =>
    device.contactPicker.setResult({
      name: 'Alex Morgan',
      phones: ['07700 900123', '01632 960456'],
      emails: [],
    }),
  );
  await phone.pressButton('Choose from contacts');
  await captureScreen('walk-invite-numbers');
  await phone.pressButton(/07700 900123/);
  await phone.setAirplaneMode(true);
  await phone.pressButton('Send invitation');
  await expect(phone.getText('Invitation not sent.')).toBeVisible();
  await captureScreen('walk-invite-offline');

  await phone.setAirplaneMode(false);
  const link = await submitInvitation(phone);
  await captureScreen('walk-waiting');
  await answerInvitation(friendPage, link, 'Decline');
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen('walk-declined');

  await phone.pressButton('Retry');
  await submitInvitation(phone);
  await phone.setAirplaneMode(true);
  await captureScreen('walk-waiting-offline');
  await stack.advanceClock(15 * 60);
  await phone.setAirplaneMode(false);
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen('walk-expired');
});

test('a walk that arrives', async ({ phone, page, friendPage, captureScreen }) => {
  await phone.launchSignedIn();
  await phone.pressButton('Friend Walk');
  await phone.pressButton('Choose from contacts');
  await answerInvitation(friendPage, await submitInvitation(phone), 'Accept');
  await expect(phone.getText('Where to?')).toBeVisible();
  await captureScreen('walk-destination');
  await page.getByRole('searchbox').fill('airport');
  await expect(phone.getText('No places found')).toBeVisible();
  await captureScreen('walk-search-empty');
  await page.getByRole('searchbox').fill('south');
  await captureScreen('walk-search');

  await phone.pressButton(/^South Gate/);
  await phone.setPosition({ ...SOUTH_GATE, lat: SOUTH_GATE.lat + 0.0003 });
  await expect(phone.getButton('Start anyway')).toBeVisible();
  await captureScreen('walk-destination-near');
  await phone.setPosition({ lat: 52.2057, lng: 0.1211 });
  await expect(phone.getButton('Start walk')).toBeVisible();
  await captureScreen('walk-destination-chosen');

  await phone.pressButton('Start walk');
  await expect(phone.getText(/Location sent/)).toBeVisible();
  await phone.setPosition({ lat: 52.2057, lng: 0.1218 });
  await expect(phone.getText('279 m')).toBeVisible();
  await phone.setPosition({ lat: 52.2048, lng: 0.1218 });
  await expect(phone.getText('179 m')).toBeVisible();
  await captureScreen('walk-active');
  await phone.pressButton('Walk options');
  await captureScreen('walk-menu');
  await phone.pressButton(/Back to Home/);
  await captureScreen('walk-home-card');

  await phone.pressButton(/Walking to South Gate/);
  await phone.setAirplaneMode(true);
  await phone.setPosition(MIDWAY_POSITION);
  await captureScreen('walk-active-offline');
  await phone.pressButton('Arrived');
  await captureScreen('walk-finishing');
  await phone.setAirplaneMode(false);
  await expect(phone.getText('Duration')).toBeVisible();
  await captureScreen('walk-arrived');
});

test('a walk without location', async ({ phone, friendPage, captureScreen }) => {
  await phone.launchSignedIn({ permissions: { location: 'blocked' } });
  await answerInvitation(friendPage, await inviteFriend(phone), 'Accept');
  await expect(phone.getText('Where to?')).toBeVisible();
  await captureScreen('walk-destination-no-location');
  await phone.pressButton('Cancel walk');
  await expect(phone.getText('Walk cancelled')).toBeVisible();
  await captureScreen('walk-cancelled');
});

test('an alerted walk', async ({ phone, friendPage, captureScreen }) => {
  await phone.launchSignedIn();
  await startWatchedWalk(phone, friendPage);
  await alertSecurity(friendPage);
  await expect(phone.getButton('I’m safe')).toBeVisible();
  await phone.pressButton('Back');
  await captureScreen('walk-alerted');
  await phone.pressButton('Walk options');
  await phone.pressButton(/End walk/);
  await expect(phone.getText('Walk ended')).toBeVisible();
  await captureScreen('walk-ended');
});

test('a walk that times out', async ({ phone, page, friendPage, stack, captureScreen }) => {
  await phone.launchSignedIn();
  await startWatchedWalk(phone, friendPage);
  await page.evaluate(() => device.location.setServicesEnabled(false));
  await expect(phone.getButton('Open settings')).toBeVisible();
  await captureScreen('walk-active-no-location');
  await stack.advanceClock(4 * 3600);
  await page.evaluate(() => device.location.setServicesEnabled(true));
  await expect(phone.getText('Walk timed out')).toBeVisible();
  await captureScreen('walk-timed-out');
});
