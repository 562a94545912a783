import { once } from 'node:events';
import type { Server } from 'node:http';
import path from 'node:path';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { ROOT_DIRECTORY } from '../../scripts/lib/paths';
import { LOOPBACK_HOST } from '../../scripts/lib/ports';

const PUBLIC_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/public');

/** Serves a built preview on a free port, with the API under /api. */
export async function servePreview(
  buildDirectory: string,
  apiUrl: string,
): Promise<Server> {
  const server = express()
    .use(
      createProxyMiddleware('/api/', {
        target: apiUrl,
        pathRewrite: { '^/api': '' },
        ws: true,
        logLevel: 'silent',
      }),
    )
    .use(express.static(buildDirectory), express.static(PUBLIC_DIRECTORY))
    .use((_request, response) =>
      response.sendFile('index.html', { root: PUBLIC_DIRECTORY }),
    )
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return server;
}
