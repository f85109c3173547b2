const DEV_SERVER_PORT = 8080;

/** `npm run dev` starts the API server beside Metro, so `metroHost` (with or without a port) reaches both. */
export function getDevApiBaseUrl(metroHost: string): string {
  return `http://${metroHost.replace(/:\d+$/, '')}:${DEV_SERVER_PORT}`;
}
