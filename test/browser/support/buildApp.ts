import { exportWeb, standInEnvironment } from '@/dev/expo';

export const WEB_ROOT = '.cache/web-test';

export default async function buildApp() {
  if (!process.env.SKIP_BUILD) await exportWeb(WEB_ROOT, standInEnvironment(''));
}
