import type { Ranking } from '../../domain/models';
import type { AppDependencies } from '../../platform/dependencies';
import type { Unsubscribe } from '../../platform/monitors';
import type { SocketConnection } from '../../platform/sockets';
import { RetryTimer } from '../RetryTimer';

/** Calls `onRanking` with each update, and reconnects with backoff until unsubscribed. */
export function subscribeToRanking(
  { serverUrl, openSocket }: Pick<AppDependencies, 'serverUrl' | 'openSocket'>,
  sessionToken: string,
  onRanking: (ranking: Ranking) => void,
): Unsubscribe {
  const url = `${serverUrl.replace(/^http/, 'ws')}/ranking/live`;
  const retryTimer = new RetryTimer(connectSocket);
  let socket: SocketConnection;

  function connectSocket(): void {
    socket = openSocket(url, {
      // The token goes in a message because URLs are written to access logs.
      onOpen: () => socket.send(JSON.stringify({ sessionToken })),
      onMessage: text => {
        retryTimer.resetBackoff();
        onRanking(JSON.parse(text));
      },
      onClose: () => retryTimer.scheduleRetry(),
    });
  }

  connectSocket();
  return () => {
    retryTimer.dispose();
    socket.close();
  };
}
