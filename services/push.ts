/** What goes with a push, so that the phone shows it once and opens the right screen. */
export interface PushDetails {
  /** The event's id. It is the same on every retry: use it as the collapse id or tag. */
  eventId: string;
  /** Also the id of the Android channel to show it on. */
  kind: 'custom' | 'official';
  /** Null for a phone that has no token, and so polls. */
  token: string | null;
  platform: string;
  /** ISO 8601. The push is of no use after this. */
  expiresAt: string;
}

export interface PushService {
  /** On the phone: its push token, or null if it cannot have one. */
  register(): Promise<string | null>;
  /** On the phone: reports each push, so that the app fetches its event. Returns a way to stop. */
  onReceive(handler: () => void): () => void;
  /** On the server: resolves once the push is handed over. A rejection is retried. */
  send(installId: string, title: string, body: string, details: PushDetails): Promise<void>;
}

export type PhonePush = Pick<PushService, 'register' | 'onReceive'>;
export type ServerPush = Pick<PushService, 'send'>;
