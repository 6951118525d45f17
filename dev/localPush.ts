import type { PushDetails, ServerPush } from '@/services/push';

export interface SentPush extends PushDetails {
  installId: string;
  title: string;
  body: string;
}

/** Records pushes instead of sending them. */
export class LocalPush implements ServerPush {
  readonly sent: SentPush[] = [];
  trouble: 'throws' | 'hangs' | null = null;

  async send(installId: string, title: string, body: string, details: PushDetails): Promise<void> {
    if (this.trouble === 'throws') throw new Error('The sample push service is down');
    if (this.trouble === 'hangs') await new Promise(() => {});
    this.sent.push({ installId, title, body, ...details });
  }
}
