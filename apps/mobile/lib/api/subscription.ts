import { focusManager, onlineManager } from "@tanstack/react-query";

import type { Socket } from "@/lib/service-types/socket";
import type { Services } from "@/lib/services";
import type { Session } from "@/lib/session";

import type { ApiClient } from "./client";

const UNAUTHORIZED_CLOSE_CODE = 4401;
const NOT_FOUND_CLOSE_CODE = 4404;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
// The server sends a heartbeat every 30 seconds.
const IDLE_TIMEOUT_MS = 75_000;

export type ApiConnection = {
  services: Services;
  session: Session;
  client: ApiClient;
};

type SubscriptionHandlers<Message> = {
  /** Runs on every connection. Messages are not replayed, so refetch here. */
  onReady(): void;
  onMessage(message: Message): void;
};

/** Listens on the API's WebSocket at `path` and reconnects. Returns the function that stops it. */
export function subscribeToSocket<Message extends { type: string }>(
  { services, session, client }: ApiConnection,
  path: string,
  handlers: SubscriptionHandlers<Message>,
): () => void {
  const url = services.apiUrl.replace(/^http/, "ws") + path;
  let socket: Socket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  function connect(): void {
    socket?.close();
    scheduleConnection(IDLE_TIMEOUT_MS);
    socket = services.openSocket(url, {
      onOpen: sendAccessToken,
      onMessage: handleMessage,
      onClose: handleClose,
    });
  }

  function scheduleConnection(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(connect, delayMs);
  }

  function sendAccessToken(): void {
    const accessToken = session.getTokens()?.access_token;
    socket?.send(JSON.stringify({ access_token: accessToken }));
  }

  function handleMessage(text: string): void {
    scheduleConnection(IDLE_TIMEOUT_MS);
    const message: Message = JSON.parse(text);
    if (message.type === "ready") {
      retryDelayMs = MIN_RETRY_DELAY_MS;
      handlers.onReady();
    } else if (message.type !== "heartbeat") {
      handlers.onMessage(message);
    }
  }

  function handleClose(code: number): void {
    socket = null;
    if (code === NOT_FOUND_CLOSE_CODE) {
      stopSubscription();
      return;
    }
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      // Any private request refreshes an expired token, or ends a revoked session.
      client
        .GET("/account")
        .catch(error => console.warn("The token refresh failed.", error));
    }
    // The jitter spreads the reconnections that follow a server restart.
    scheduleConnection(retryDelayMs * (1 + Math.random() / 2));
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function skipRetryDelay(canConnect: boolean): void {
    if (canConnect && !socket) connect();
  }

  function stopSubscription(): void {
    for (const removeListener of listenerRemovers) removeListener();
    clearTimeout(timer);
    socket?.close();
  }

  const listenerRemovers = [
    onlineManager.subscribe(skipRetryDelay),
    focusManager.subscribe(skipRetryDelay),
  ];
  connect();
  return stopSubscription;
}
