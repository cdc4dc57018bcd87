import { getDeviceServices } from '@/device/services';
import { getRetryDelayMs } from '@/lib/backoff';

import type { ChangeNotice, LiveMessage } from './types';

/** The server pings every 25 seconds; a socket that stays silent for longer is dead although it reports open. */
const IDLE_TIMEOUT_MS = 60_000;

interface LiveHandlers {
  /** Called on every connection: notices sent while disconnected are lost. */
  onReady(): void;
  onChange(notice: ChangeNotice): void;
  /** Called when a working connection ends, and not for the failed attempts that follow. */
  onDisconnect(): void;
}

interface LiveConnection {
  reconnect(): void;
  close(): void;
}

export function connectLiveUpdates(token: string, handlers: LiveHandlers): LiveConnection {
  let socket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function reconnectAfter(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(reconnect, delayMs);
  }

  function handleMessage({ data }: MessageEvent<string>): void {
    const message = JSON.parse(data) as LiveMessage;
    failureCount = 0;
    reconnectAfter(IDLE_TIMEOUT_MS);
    if (message.type === 'ready') handlers.onReady();
    if (message.type === 'changed') handlers.onChange(message);
  }

  function handleClose(): void {
    failureCount += 1;
    reconnectAfter(getRetryDelayMs(failureCount));
    if (failureCount === 1) handlers.onDisconnect();
  }

  function reconnect(): void {
    close();
    const { network } = getDeviceServices();
    const newSocket = network.createWebSocket(`${network.apiUrl.replace(/^http/, 'ws')}/live`);
    newSocket.onopen = () => newSocket.send(token);
    newSocket.onmessage = handleMessage;
    newSocket.onclose = handleClose;
    socket = newSocket;
    reconnectAfter(IDLE_TIMEOUT_MS);
  }

  function close(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  reconnect();
  return { reconnect, close };
}
