import type { WebSocketOptions } from '@/services/webSockets/WebSockets';

/** Opens no connection. A test acts as the server by calling the callbacks in `openSockets`. */
export function createFakeWebSockets() {
  const openSockets = new Set<WebSocketOptions>();
  return {
    openSockets,
    openSocket: (options: WebSocketOptions) => {
      openSockets.add(options);
      return () => {
        openSockets.delete(options);
      };
    },
  };
}
