export interface SystemBrowser {
  /** A redirect to this URL closes the browser. */
  returnUrl: string;
  /** Resolves when the browser closes, whether by the redirect or by the user. */
  openPage(url: string): Promise<void>;
}
