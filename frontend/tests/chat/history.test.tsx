import { screen } from '@testing-library/react-native';

import {
  launchChat,
  listLoadedTexts,
  listServerTexts,
  storeReplies,
  typeDraft,
} from './chatActions';
import * as messageRowModule from '../../src/components/chat/MessageRow';
import {
  countUnreadReplies,
  mergeMessages,
  mergeReceipt,
} from '../../src/services/chat/chatHistory';
import { buildHistoryItems } from '../../src/services/chat/chatItems';
import { EMPTY_CHAT_HISTORY } from '../../src/store/chatStore';
import {
  advanceSeconds,
  api,
  getUserServices,
  launchSignedIn,
  mountApp,
  pressButton,
  restartApp,
  runAction,
  setOnline,
} from '../support/testApp';

const getHistory = () => getUserServices().chat.store.getState().history;
const loadOlderPage = () => runAction(() => getUserServices().chat.loadOlderMessages());

async function loadAllPages() {
  while (getHistory().olderCursor) await loadOlderPage();
}

describe('paging', () => {
  beforeEach(async () => {
    storeReplies(60);
    await launchSignedIn({ isHeadless: true });
  });

  test('the unread count includes pages that are not loaded', () => {
    expect(countUnreadReplies(getHistory())).toBe(60);
  });

  test('a refresh keeps the older pages', async () => {
    await loadAllPages();

    await runAction(() => api.chat.sendReply('Latest'));

    expect(listLoadedTexts()).toEqual(listServerTexts());
  });

  test('leaves no gap after more than a page was missed', async () => {
    await loadAllPages();
    storeReplies(120);
    await runAction(() => api.chat.sendReply('Latest'));

    await loadAllPages();

    expect(listLoadedTexts()).toEqual(listServerTexts());
  });

  test('an older page is discarded when it no longer adjoins the history', async () => {
    api.setFault('GET /chat/messages', { kind: 'delay', delayMs: 1000 });
    await loadOlderPage();
    api.clearFault('GET /chat/messages');
    storeReplies(120);
    await runAction(() => getUserServices().chat.refreshHistory());

    await advanceSeconds(1);

    expect(listLoadedTexts()).toEqual(listServerTexts().slice(-50));
  });

  test('the latest page is available after an offline launch', async () => {
    await setOnline(false);

    await restartApp({ isHeadless: true });

    expect(listLoadedTexts()).toEqual(listServerTexts().slice(-50));
  });
});

test('a receipt that arrives before its message still marks it read', () => {
  const message = api.chat.addMessage('user', 'Door open');
  const history = mergeReceipt(EMPTY_CHAT_HISTORY, { ...message, readerRole: 'dispatcher' });

  expect(buildHistoryItems(mergeMessages(history, [message]))).toMatchObject([{ status: 'read' }]);
});

test('a receipt does not cover an earlier thread', () => {
  const earlierMessage = api.chat.addMessage('user', 'Never read');
  api.chat.closeThread();
  const laterMessage = api.chat.addMessage('user', 'Read');
  const history = mergeMessages(EMPTY_CHAT_HISTORY, [earlierMessage, laterMessage]);

  const items = buildHistoryItems(
    mergeReceipt(history, { ...laterMessage, readerRole: 'dispatcher' }),
  );

  expect(items).toMatchObject([{ status: 'sent' }, { status: 'read' }]);
});

test('a failed load offers another attempt', async () => {
  storeReplies(1);
  api.setFault('GET /chat/messages', { kind: 'error', status: 503 });
  await launchChat();
  api.clearFault('GET /chat/messages');

  await pressButton('Try again');

  expect(screen.getByText('Reply 1')).toBeOnTheScreen();
});

describe('a chat of 5,000 messages', () => {
  let renderRow: jest.SpyInstance;

  beforeEach(async () => {
    renderRow = jest.spyOn(messageRowModule, 'MessageRow');
    storeReplies(5000);
    await launchSignedIn({ isHeadless: true });
    getUserServices().chat.store.setState({
      history: mergeMessages(getHistory(), api.chat.messages),
    });
    await mountApp();
    await pressButton(/^Chat/);
  });

  afterEach(() => renderRow.mockRestore());

  test('mounts only the rows near its end', () => {
    expect(screen.getByText('Reply 5000')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Reply/).length).toBeLessThan(40);
  });

  test('re-renders no message while the user types', async () => {
    expect(renderRow).toHaveBeenCalled();
    renderRow.mockClear();

    await typeDraft('H');
    await typeDraft('Help');

    expect(renderRow).not.toHaveBeenCalled();
  });
});
