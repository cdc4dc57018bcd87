export interface Network {
  apiUrl: string;
  fetch(request: Request): Promise<Response>;
  createWebSocket(url: string): WebSocket;
  /** Calls `listener` when the device gains a connection. Returns the function that unsubscribes. */
  subscribeToReconnect(listener: () => void): () => void;
}
