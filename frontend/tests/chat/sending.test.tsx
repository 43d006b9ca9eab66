import { screen } from '@testing-library/react-native';

import { getComposer, launchChat, listServerTexts, sendMessages, typeDraft } from './chatActions';
import {
  advanceSeconds,
  api,
  getUserServices,
  launchSignedIn,
  pressButton,
  restartApp,
  setOnline,
} from '../support/testApp';

describe('on the screen', () => {
  beforeEach(launchChat);

  test('sending moves the trimmed draft into the chat', async () => {
    await typeDraft('  Door open  ');

    await pressButton('Send');

    expect(listServerTexts()).toEqual(['Door open']);
    expect(screen.getByText(/· Sent/)).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue('');
  });

  test('a blank draft cannot be sent', async () => {
    await typeDraft(' \n ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('1,000 emoji are within the limit', async () => {
    await typeDraft('🚨'.repeat(1000));

    await pressButton('Send');

    expect(api.chat.messages).toHaveLength(1);
  });

  test('1,001 characters are refused and stay in the draft', async () => {
    await typeDraft('a'.repeat(1001));

    await pressButton('Send');

    expect(screen.getByText('The limit is 1,000 characters. Remove 1 to send.')).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue('a'.repeat(1001));
    expect(api.chat.messages).toEqual([]);
  });

  test('a connection that discards traffic shows "Not sent" within 10 s', async () => {
    api.chat.setSendMode('discard');
    await pressButton('I can’t talk');
    expect(screen.getByText('Sending…')).toBeOnTheScreen();

    await advanceSeconds(10);

    expect(screen.getByText(/^Not sent/)).toBeOnTheScreen();
  });

  test('Retry after a lost acknowledgement leaves one message', async () => {
    api.chat.setSendMode('dropResponse');
    await pressButton('I can’t talk');
    await setOnline(false);
    api.chat.setSendMode('acknowledge');
    api.setReachable(true);

    await pressButton('Not sent. Retry');

    expect(listServerTexts()).toEqual(['I can’t talk']);
    expect(screen.getAllByLabelText('You: I can’t talk')).toHaveLength(1);
    expect(screen.getByText(/· Sent/)).toBeOnTheScreen();
  });

  test('every offline message shows "Not sent"', async () => {
    await setOnline(false);

    await sendMessages('First', 'Second');

    expect(screen.getAllByRole('button', { name: 'Not sent. Retry' })).toHaveLength(2);
  });

  test('Edit adds a refused message to the draft', async () => {
    api.chat.setSendMode('refuse');
    await sendMessages('Refused');
    await typeDraft('Draft');

    await pressButton('Can’t be sent as written. Edit');

    expect(getComposer().props.value).toBe('Draft\nRefused');
    expect(screen.queryByText(/Can’t be sent/)).toBeNull();
  });

  test('the draft survives a restart', async () => {
    await typeDraft('Half a sentence');

    await restartApp();
    await pressButton('Chat');

    expect(getComposer()).toHaveDisplayValue('Half a sentence');
  });
});

describe('the queue', () => {
  beforeEach(() => launchSignedIn({ isHeadless: true }));

  test('survives a restart and is replayed in order on reconnect', async () => {
    await setOnline(false);
    await sendMessages('First', 'Second', 'Third');
    await restartApp({ isHeadless: true });
    await setOnline(false);

    await setOnline(true);

    expect(listServerTexts()).toEqual(['First', 'Second', 'Third']);
  });

  test('skips a refused message', async () => {
    api.chat.setSendMode('refuse');
    await sendMessages('Refused');
    api.chat.setSendMode('acknowledge');

    await sendMessages('Accepted');
    await advanceSeconds(11);

    expect(listServerTexts()).toEqual(['Accepted']);
  });

  test('warns before a sign-out deletes it', async () => {
    await setOnline(false);

    await sendMessages('First', 'Second');

    expect(getUserServices().scope.checkSignOut().warnings).toEqual([
      '2 chat messages haven’t been sent and will be deleted.',
    ]);
  });
});
