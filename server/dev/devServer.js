import { once } from 'node:events';
import http from 'node:http';

import cors from 'cors';
import express from 'express';

import { createApp } from '../src/app.js';

/**
 * Serves the API over plain HTTP, with CORS for the browser preview. Returns the server and its
 * URL. Port 0 lets the operating system choose.
 */
export async function startDevServer({ port, host, config, ...dependencies }) {
  const server = http.createServer();
  await once(server.listen(port, host), 'listening');
  const url = `http://${host}:${server.address().port}`;
  const app = createApp({
    ...dependencies,
    config: { publicUrl: url, trustProxyHops: 0, ...config },
  });
  server.on(
    'request',
    express()
      .disable('x-powered-by')
      .use(cors({ maxAge: 600 }), app),
  );
  return { server, url };
}
