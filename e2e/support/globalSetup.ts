import type { FullConfig } from '@playwright/test';
import getPort from 'get-port';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import waitOn from 'wait-on';

import { REPOSITORY_DIRECTORY } from './paths';

const SERVER_START_TIMEOUT_MS = 120_000;

type Teardown = () => Promise<void>;

/** A database beside the one in DATABASE_URL. The server's dev entry creates and migrates it. */
function getScratchDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost/festoon');
  url.pathname = `festoon_e2e_${process.env.E2E_RUN_ID}`;
  return url.href;
}

function dropDatabase(databaseUrl: string): void {
  execFileSync('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev.drop_database'], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

/** Exports the dev entry for the web and serves it as a single-page app. */
async function serveAppExport(runDirectory: string, teardowns: Teardown[]): Promise<string> {
  const exportDirectory = path.join(runDirectory, 'app');
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', exportDirectory], {
    cwd: path.join(REPOSITORY_DIRECTORY, 'client/dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = createServer(sirv(exportDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  teardowns.push(async () => {
    server.close();
    rmSync(exportDirectory, { recursive: true });
  });
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

async function startApiServer(databaseUrl: string, runDirectory: string, teardowns: Teardown[]): Promise<string> {
  const port = await getPort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const logPath = path.join(runDirectory, 'server.log');
  const logFile = openSync(logPath, 'w');
  const server = spawn('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev'], {
    cwd: REPOSITORY_DIRECTORY,
    env: {
      ...process.env,
      PORT: String(port),
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: apiUrl,
      HOST: '127.0.0.1',
    },
    stdio: ['ignore', logFile, logFile],
  });
  const exited = once(server, 'exit');
  teardowns.push(async () => {
    server.kill();
    await exited;
  });

  const isListening = await Promise.race([
    waitOn({ resources: [`tcp:127.0.0.1:${port}`], timeout: SERVER_START_TIMEOUT_MS }).then(() => true),
    exited.then(() => false),
  ]);
  if (!isListening) throw new Error(`The server exited while starting:\n${readFileSync(logPath, 'utf8')}`);
  return apiUrl;
}

/** Publishes the addresses to the workers as E2E_API_URL and E2E_APP_URL. A preset E2E_APP_URL skips the export. */
export default async function setUpRun(config: FullConfig): Promise<Teardown> {
  const runDirectory = config.projects[0].outputDir;
  mkdirSync(runDirectory, { recursive: true });
  const teardowns: Teardown[] = [];
  const tearDownRun = async (): Promise<void> => {
    for (const teardown of teardowns.reverse()) await teardown();
  };

  try {
    const databaseUrl = getScratchDatabaseUrl();
    teardowns.push(async () => dropDatabase(databaseUrl));
    process.env.E2E_API_URL = await startApiServer(databaseUrl, runDirectory, teardowns);
    process.env.E2E_APP_URL ??= await serveAppExport(runDirectory, teardowns);
  } catch (error) {
    await tearDownRun();
    throw error;
  }
  return tearDownRun;
}
