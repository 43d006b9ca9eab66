import { publishAlert } from '../support/alerts';
import { expect, test } from '../support/friendFixtures';
import { startWatchedWalk } from '../support/friendFlows';
import { startTimer } from '../support/timer';

test('Home with nothing in progress', async ({ phone, dispatch, captureScreen }) => {
  await dispatch.connectSocket();
  await phone.launchSignedIn();
  await captureScreen('home');
  await phone.setAirplaneMode(true);
  await captureScreen('home-offline');
});

test('Home with an emergency, a timer and a walk', async ({
  phone,
  friendPage,
  dispatch,
  captureScreen,
}) => {
  await dispatch.connectSocket();
  await phone.launchSignedIn();
  await startTimer(phone, 'Boiler room');
  await phone.pressButton('Back');
  await startWatchedWalk(phone, friendPage);
  await phone.pressButton('Walk options');
  await phone.pressButton(/Back to Home/);
  await publishAlert(dispatch);
  await expect(phone.getText('What to do')).toBeVisible();
  await phone.pressButton('Close');
  await captureScreen('home-all-activities');
});
