import { expect, test } from './fixtures';
import { answerQuestion, askQuestion, getNewestTip, submitTip, TIP_TEXT } from './support/tips';

test.beforeEach(async ({ phone }) => {
  await phone.launchSignedIn();
  await phone.pressButton('Report Tip');
});

test('acceptance check 8: anonymous tip', async ({ phone, stack, dispatch }) => {
  await submitTip(phone, { anonymous: true, photoCount: 2 });

  await expect(phone.getText('Submitted')).toBeVisible();
  expect(await stack.queryDatabase('SELECT user_id FROM tips')).toEqual([{ user_id: null }]);
  expect((await getNewestTip(dispatch)).photoUrls).toHaveLength(2);
});

test('an offline tip survives a restart with its photos', async ({ phone, dispatch }) => {
  await phone.setAirplaneMode(true);
  await submitTip(phone, { photoCount: 3 });

  await phone.restartApp();
  await phone.pressButton('Report Tip');
  await phone.pressButton('Your tips');
  await expect(phone.getText('Not sent yet')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect(phone.getText('Submitted')).toBeVisible();
  const tip = await getNewestTip(dispatch);
  expect(tip).toMatchObject({ text: TIP_TEXT, user: { displayName: 'Sam Carter' } });
  expect(tip.photoUrls).toHaveLength(3);
});

test('the author of an anonymous tip answers a question', async ({ phone, dispatch }) => {
  await submitTip(phone, { anonymous: true });
  await expect(phone.getText('Submitted')).toBeVisible();
  await askQuestion(dispatch, (await getNewestTip(dispatch)).id, 'Which side of the bay?');

  await phone.pressButton(/Hazard/);
  await expect(phone.getText('Which side of the bay?')).toBeVisible();
  await answerQuestion(phone, 'The north side.');

  await expect(phone.getText(/^You · /)).toBeVisible();
  expect(await getNewestTip(dispatch)).toMatchObject({
    user: null,
    replies: [{ senderRole: 'dispatcher' }, { senderRole: 'user', text: 'The north side.' }],
  });
});

test('the author of an anonymous tip downloads its photo', async ({ phone }) => {
  await submitTip(phone, { anonymous: true, photoCount: 1 });

  await phone.pressButton(/Submitted/);

  await expect(phone.getButton('Photo 1').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});
