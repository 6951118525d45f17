import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { FastifyInstance } from 'fastify';
import sirv from 'sirv';

import type { PageSetup } from './appAdapters';

export interface WebApp {
  /** The folder of an exported web build. */
  root: string;
  /** Shown in one line above the app. */
  notice?: string;
  /** Names the weather on offer. A browser that stored data under another name starts afresh. */
  dataset?: string;
}

const NOTICE_STYLE =
  'font:11px/18px system-ui;text-align:center;background:#222;color:#bbb;flex:none';

/** Serves a web build on every path that is not taken, with the stand-ins' set-up written in. */
export function serveWebApp(
  app: FastifyInstance,
  { root, notice, dataset }: WebApp,
  setup: () => PageSetup,
): void {
  const files = sirv(root, { dev: true, extensions: [] });

  function page(): string {
    const name = JSON.stringify(dataset && encodeURIComponent(dataset));
    const reset = dataset
      ? `if(localStorage.dataset&&localStorage.dataset!==${name})localStorage.clear();localStorage.dataset=${name};`
      : '';
    const line = notice
      ? `<style>body{display:flex;flex-direction:column}#root{min-height:0}</style><aside style="${NOTICE_STYLE}">${notice} • <a style="color:inherit" href="/control" target="_blank">Controls</a></aside>`
      : '';
    const script = `<script>${reset}fairbellSetup=${JSON.stringify(setup())}</script>`;
    return readFileSync(join(root, 'index.html'), 'utf8').replace(
      '<body>',
      `<body>${script}${line}`,
    );
  }

  app.get('/*', (request, reply) => {
    reply.hijack();
    files(
      request.raw,
      reply.raw,
      () =>
        reply.raw
          .writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' })
          .end(page()) as never,
    );
  });
}
