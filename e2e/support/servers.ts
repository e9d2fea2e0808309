import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import { expect } from '@playwright/test';
import express from 'express';

const HOST = '127.0.0.1';
const ROOT_DIRECTORY = path.join(__dirname, '../..');
const STARTUP_TIMEOUT_MS = 90_000;

async function listenOnFreePort(requestListener) {
  const server = createServer(requestListener).listen(0, HOST);
  await once(server, 'listening');
  return server;
}

async function findFreePort() {
  const server = await listenOnFreePort();
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** The database `scribloop_e2e` on the server that DATABASE_URL names. The dev entry creates it. */
function getDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost');
  url.pathname = '/scribloop_e2e';
  return url.toString();
}

function spawnService(command, commandArguments, env) {
  return spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

async function waitUntilHealthy(url) {
  await expect(async () => expect((await fetch(`${url}/health`)).ok).toBe(true)).toPass({
    timeout: STARTUP_TIMEOUT_MS,
  });
}

/** Starts the Rust dev entry, the stand-in image model and the exported preview, each on a free loopback port. */
export async function startServers() {
  const modelPort = await findFreePort();
  const imageModelUrl = `http://${HOST}:${modelPort}`;
  const model = spawnService(process.execPath, ['--import', 'tsx', 'dev/imageModel/main.ts'], {
    IMAGE_MODEL_PORT: modelPort,
  });

  const listenAddress = `${HOST}:${await findFreePort()}`;
  const apiUrl = `http://${listenAddress}`;
  const api = spawnService(process.env.E2E_SERVER_PATH, [], {
    DATABASE_URL: getDatabaseUrl(),
    IMAGE_MODEL_URL: `${imageModelUrl}/v1`,
    LISTEN_ADDRESS: listenAddress,
    RUST_LOG: 'off',
  });

  const exportDirectory = path.join(ROOT_DIRECTORY, 'dev/dist');
  const preview = await listenOnFreePort(
    express()
      .use(express.static(exportDirectory))
      .use((_request, response) => response.sendFile('index.html', { root: exportDirectory })),
  );
  const previewUrl = process.env.E2E_PREVIEW_URL ?? `http://${HOST}:${preview.address().port}`;

  function stopServers() {
    api.kill('SIGKILL');
    model.kill('SIGKILL');
    preview.close();
  }

  try {
    await Promise.all([waitUntilHealthy(apiUrl), waitUntilHealthy(imageModelUrl)]);
  } catch (error) {
    stopServers();
    throw error;
  }
  return { apiUrl, imageModelUrl, previewUrl, stopServers };
}

/** `outcome` is 'succeed', 'fail', 'hang', 'refuse' or 'dropImage'. */
export async function setModelOutcome(servers, outcome, delayMs = 0) {
  const response = await fetch(`${servers.imageModelUrl}/outcome`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ outcome, delayMs }),
  });
  expect(response.ok).toBe(true);
}
