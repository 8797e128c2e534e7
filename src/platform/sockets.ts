export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection could not be opened. */
  onClose(): void;
}

export interface SocketConnection {
  send(text: string): void;
  close(): void;
}

export type OpenSocket = (url: string, listeners: SocketListeners) => SocketConnection;

export const openWebSocket: OpenSocket = (url, listeners) => {
  const socket = new WebSocket(url);
  socket.onopen = listeners.onOpen;
  socket.onmessage = event => listeners.onMessage(event.data);
  socket.onclose = listeners.onClose;
  return socket;
};
