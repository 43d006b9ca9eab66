import express, { json, type Request, Router } from 'express';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { Server } from 'socket.io';

import type { FakeApiContext } from './context';
import { createDateHeaderSetter } from './dateHeader';
import { createFaultInjector, type FaultControls } from './faults';
import { type AccountControls, mountAccountRoutes } from './routes/accounts';
import { type ChatControls, mountChatRoutes } from './routes/chat';
import { type ContentControls, mountContentRoutes } from './routes/content';
import { type DispatchControls, mountDispatchRoutes } from './routes/dispatch';
import { mountNotificationRoutes, type NotificationControls } from './routes/notifications';
import { mountPanicRoutes, type PanicControls } from './routes/panics';
import { mountPingRoutes, type PingControls } from './routes/pings';
import { mountShareRoutes, type ShareControls } from './routes/shares';
import { mountSummaryRoute } from './routes/summary';
import { mountTimerRoutes, type TimerControls } from './routes/timers';
import { mountTipRoutes, type TipControls } from './routes/tips';
import { mountWalkRoutes, type WalkControls } from './routes/walks';
import { SERVER_HEADER } from '../../frontend/src/services/api/httpClient';

export interface FakeApi extends FaultControls, Pick<FakeApiContext, 'emitEvent'> {
  url: string;
  accounts: AccountControls;
  chat: ChatControls;
  content: ContentControls;
  dispatch: DispatchControls;
  notifications: NotificationControls;
  panics: PanicControls;
  pings: PingControls;
  shares: ShareControls;
  timers: TimerControls;
  tips: TipControls;
  walks: WalkControls;
  /** The received requests of a route such as "POST /panics", failed ones included. */
  listRequests(route: string): Request[];
  /** The route of every received request, in order of arrival. */
  listRoutes(): string[];
  /** While unreachable, every connection is closed, HTTP and Socket.IO alike. */
  setReachable(isReachable: boolean): void;
  stopServer(): Promise<void>;
}

/** Serves the employee routes from memory. It stores and returns records, and holds no rules. */
export async function startFakeApi(): Promise<FakeApi> {
  const app = express();
  const server = createServer(app);
  const sockets = new Server(server, { transports: ['websocket'], serveClient: false });
  const faults = createFaultInjector();
  const requests: { route: string; request: Request }[] = [];
  const connections = new Set<Socket>();
  let isReachable = true;

  const context: FakeApiContext = {
    publicRouter: Router(),
    router: Router(),
    sockets,
    emitEvent: (name, payload) => void sockets.emit(name, payload),
    getUser: () => accounts.getUser(),
  };
  app.use(json({ limit: '256kb' }), (request, response, next) => {
    requests.push({ route: `${request.method} ${request.path}`, request });
    response.set({ Connection: 'close', [SERVER_HEADER]: 'fake' });
    next();
  });
  app.use(createDateHeaderSetter(() => Date.now()));
  app.use(faults.middleware, context.publicRouter, context.router);
  const accounts = mountAccountRoutes(context);
  const pings = mountPingRoutes(context);

  function setReachable(nextValue: boolean): void {
    isReachable = nextValue;
    if (!isReachable) connections.forEach((connection) => connection.destroy());
  }

  server.on('connection', (connection) =>
    isReachable ? connections.add(connection) : connection.destroy(),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const api: FakeApi = {
    ...faults.controls,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    accounts,
    chat: mountChatRoutes(context),
    content: mountContentRoutes(context),
    dispatch: mountDispatchRoutes(context),
    notifications: mountNotificationRoutes(context),
    panics: mountPanicRoutes(context, pings),
    pings,
    shares: mountShareRoutes(context, pings),
    timers: mountTimerRoutes(context),
    tips: mountTipRoutes(context),
    walks: mountWalkRoutes(context, pings),
    emitEvent: context.emitEvent,
    listRequests: (route) =>
      requests.filter((entry) => entry.route === route).map(({ request }) => request),
    listRoutes: () => requests.map(({ route }) => route),
    setReachable,
    async stopServer() {
      setReachable(false);
      await sockets.close();
    },
  };
  mountSummaryRoute(context, api);
  return api;
}
