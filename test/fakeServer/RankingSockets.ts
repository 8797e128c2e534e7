import type { SocketConnection, SocketListeners } from '../../src/platform/sockets';
import type { Database } from './Database';
import type { FakeUser } from './FakeUser';
import { buildRanking } from './ranking';

/** The WebSocket endpoint `/ranking/live`. */
export class RankingSockets {
  /** The URL of each connection attempt. */
  readonly requestedUrls: string[] = [];
  private readonly subscribers = new Map<SocketListeners, FakeUser>();

  constructor(private readonly database: Database) {}

  get subscriberCount(): number {
    return this.subscribers.size;
  }

  openSocket(url: string, listeners: SocketListeners, isReachable: boolean): SocketConnection {
    this.requestedUrls.push(url);
    const handshake = setTimeout(isReachable ? listeners.onOpen : listeners.onClose, 0);
    return {
      send: text => {
        const user = this.database.authenticateUser(JSON.parse(text).sessionToken);
        this.subscribers.set(listeners, user);
        this.sendRanking(listeners, user);
      },
      close: () => {
        clearTimeout(handshake);
        this.closeSocket(listeners);
      },
    };
  }

  broadcastRanking(): void {
    this.subscribers.forEach((user, listeners) => this.sendRanking(listeners, user));
  }

  dropConnections(): void {
    this.subscribers.forEach((_, listeners) => this.closeSocket(listeners));
  }

  private sendRanking(listeners: SocketListeners, user: FakeUser): void {
    listeners.onMessage(JSON.stringify(buildRanking(this.database, user)));
  }

  private closeSocket(listeners: SocketListeners): void {
    this.subscribers.delete(listeners);
    listeners.onClose();
  }
}
