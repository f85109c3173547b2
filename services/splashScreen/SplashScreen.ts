export interface SplashScreen {
  /** Reveals the app. Calls after the first have no effect. */
  hide: () => void;
}
