import type { Unsubscribe } from '@/services/subscription';

export interface WebSocketOptions {
  url: string;
  headers: Record<string, string>;
  onOpen: () => void;
  onMessage: () => void;
  /** Called once when the connection fails or the server closes it. */
  onClose: () => void;
}

/** Request headers on a WebSocket are a React Native extension, so the socket is a device service. */
export interface WebSockets {
  /** The returned function closes the socket without any further callback. */
  openSocket: (options: WebSocketOptions) => Unsubscribe;
}
