import type { Unsubscribe } from '@/services/subscription';

export interface WebSocketOptions {
  url: string;
  protocols: string[];
  onOpen: () => void;
  onMessage: () => void;
  /** Called once when the connection fails or the server closes it. */
  onClose: () => void;
}

export interface WebSockets {
  /** The returned function closes the socket without any further callback. */
  openSocket: (options: WebSocketOptions) => Unsubscribe;
}
