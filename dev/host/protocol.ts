export const HOST_PATHS = {
  /** GET: a `Backend`, or null when no server runs. */
  backend: '/host/backend',
  /** POST a picture: its `RecognizedText`, or status 413 or 422. */
  recognition: '/host/recognition',
  /** WebSocket: one `CoreStartResult`, then a `HostResponse` for each `HostRequest`. */
  core: '/host/core',
};

export interface Backend {
  serverUrl: string;
  mailboxUrl: string;
}

export type CoreStartResult = 'ready' | 'missingJdk' | 'failed';
