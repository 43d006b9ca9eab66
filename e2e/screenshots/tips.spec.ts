import { expect, test } from '../fixtures';
import { answerQuestion, askQuestion, fillTipForm, getNewestTip, submitTip } from '../support/tips';

/** A route handler that never answers. */
function stallRequest(): void {}

/** Sends the upload to the server with a file that is not a JPEG. */
function corruptUpload(): void {
  const { append } = FormData.prototype;
  FormData.prototype.append = function (name: string, value: string | Blob) {
    Reflect.apply(append, this, [name, name === 'photos' ? new Blob(['not a JPEG']) : value]);
  };
}

test('the tip form', async ({ phone, page, captureScreen }) => {
  await phone.launchSignedIn();
  await phone.pressButton('Report Tip');
  await captureScreen('tips-form-empty');

  await phone.pressButton('Submit tip');
  await captureScreen('tips-form-errors');

  await fillTipForm(phone, { photoCount: 2, anonymous: true });
  await page.getByRole('switch', { name: 'Attach my location' }).click();
  await expect(phone.getText(/Found, to within/)).toBeVisible();
  await captureScreen('tips-form-filled');

  await phone.pressButton('Add photo');
  await captureScreen('tips-form-photo-source');

  await page.evaluate(() => device.photoPicker.setSelection(1, 6_000_000));
  await phone.pressButton('Choose from library');
  await page.evaluate(() => device.storage.setWritesFailing(true));
  await phone.pressButton('Submit tip');
  await expect(phone.getText(/couldn’t save it/)).toBeVisible();
  await captureScreen('tips-form-not-stored');
});

test('the tip form without permissions', async ({ phone, page, captureScreen }) => {
  await phone.launchSignedIn({ permissions: { camera: 'blocked', location: 'blocked' } });
  await phone.pressButton('Report Tip');
  await fillTipForm(phone);
  await phone.pressButton('Add photo');
  await phone.pressButton('Take a photo');
  await page.getByRole('switch', { name: 'Attach my location' }).click();
  await phone.pressButton('Submit tip');
  await captureScreen('tips-form-permissions');
});

test('the tip list without tips', async ({ phone, page, stack, captureScreen }) => {
  await page.route(`${stack.apiUrl}/tips`, stallRequest);
  await phone.launchSignedIn();
  await phone.pressButton('Report Tip');
  await phone.pressButton('Your tips');
  await captureScreen('tips-list-loading');

  await phone.setAirplaneMode(true);
  await expect(phone.getText('No connection')).toBeVisible();
  await captureScreen('tips-list-offline');

  await page.unrouteAll();
  await phone.setAirplaneMode(false);
  await expect(phone.getText('No tips yet')).toBeVisible();
  await captureScreen('tips-list-empty');
});

test('delivered tips', async ({ phone, dispatch, captureScreen }) => {
  await phone.launchSignedIn();
  await phone.pressButton('Report Tip');
  for (const { state, ...fields } of [
    { state: 'closed', category: 'Theft', text: 'A bicycle was taken from the south rack.' },
    { state: 'inReview', category: 'Harassment', text: 'A driver shouts at staff at the gate.' },
    {
      state: 'received',
      category: 'Suspicious',
      text: 'Someone followed me through the turnstile.',
    },
  ]) {
    await submitTip(phone, fields);
    await expect(phone.getText('Submitted')).toBeVisible();
    await dispatch.patch(`/console/tips/${(await getNewestTip(dispatch)).id}`, { state });
    await expect(phone.getText('Submitted')).toBeHidden();
    await phone.pressButton('New tip');
  }
  await submitTip(phone, { anonymous: true, photoCount: 3 });
  await expect(phone.getText('Submitted')).toBeVisible();
  await captureScreen('tips-list');

  const { id } = await getNewestTip(dispatch);
  await phone.pressButton(/Hazard/);
  await expect(phone.getButton('Photo 3')).toBeVisible();
  await phone.pressButton('Photo 1');
  await captureScreen('tips-detail-photo');

  await phone.pressButton('Photo 1');
  await dispatch.patch(`/console/tips/${id}`, { state: 'inReview' });
  await askQuestion(dispatch, id, 'Thank you. Is it the inner door or the one to the yard?');
  await phone.pressButton('Check for replies');
  await expect(phone.getText(/inner door/)).toBeVisible();
  await captureScreen('tips-detail-question');

  await phone.setAirplaneMode(true);
  await answerQuestion(phone, 'The one to the yard.');
  await captureScreen('tips-detail-answer-queued');

  await phone.setAirplaneMode(false);
  await expect(phone.getText(/^You · /)).toBeVisible();
  await dispatch.patch(`/console/tips/${id}`, { state: 'closed' });
  await answerQuestion(phone, 'It’s open again today.');
  await expect(phone.getButton('Delete reply')).toBeVisible();
  await phone.pressButton('Check for replies');
  await expect(phone.getButton('Send reply')).toBeHidden();
  await captureScreen('tips-detail-closed');
});

test('unsent tips', async ({ phone, page, stack, captureScreen }) => {
  await phone.launchSignedIn();
  await page.evaluate(corruptUpload);
  await phone.pressButton('Report Tip');
  await submitTip(phone, { photoCount: 3 });
  await expect(phone.getText('Not accepted')).toBeVisible();
  await phone.pressButton('New tip');
  await captureScreen('tips-form-attention');

  await page.route(`${stack.apiUrl}/tips`, stallRequest);
  await submitTip(phone, { category: 'Theft', text: 'A bicycle was taken from the south rack.' });
  await phone.pressButton('New tip');
  await submitTip(phone, { category: 'Other', text: 'The lights in the car park are out.' });
  await captureScreen('tips-list-unsent');

  await phone.setAirplaneMode(true);
  await phone.pressButton(/car park/);
  await captureScreen('tips-detail-queued');

  await phone.pressButton('Back');
  await phone.pressButton(/Not accepted/);
  await captureScreen('tips-detail-refused');

  await phone.pressButton('Delete');
  await captureScreen('tips-detail-delete');

  await phone.pressButton('Cancel');
  await phone.pressButton('Edit tip');
  await captureScreen('tips-form-edit');
});
