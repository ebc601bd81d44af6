import { io, type Socket } from "socket.io-client";

import type { ListenerEvents, SocketAuth } from "@mixver/contract/events";
import {
  withComment,
  type SharedComment,
  type SharedMix,
} from "@mixver/contract/sharing";

import { fetchMix, linkId } from "./api";
import { byId } from "./dom";

export interface LiveMix {
  /** Calls `show` now, and after every change until the link ends. */
  watch(show: (mix: SharedMix) => void): void;
  add(comment: SharedComment): void;
  /** Reads the mix again, and so learns whether the link still stands. */
  refresh(): Promise<void>;
  end(): void;
}

type Change = (comments: SharedComment[]) => SharedComment[];

const RETRY_MS = 3000;

/** Keeps the mix current over a socket, and aborts `ending` when its link ends. */
export function followMix(first: SharedMix, ending: AbortController): LiveMix {
  let mix = first;
  const watchers: ((mix: SharedMix) => void)[] = [];
  // What a refresh that is under way may have been too early to see.
  const missedByRefresh = new Set<Change[]>();
  const status = byId("connection");
  const socket: Socket<ListenerEvents> = io({
    auth: { linkId } satisfies SocketAuth,
    transports: ["websocket", "polling"],
    tryAllTransports: true,
  });

  function publish(next: SharedMix): void {
    mix = next;
    if (!ending.signal.aborted) watchers.forEach((show) => show(mix));
  }

  function apply(change: Change): void {
    missedByRefresh.forEach((changes) => changes.push(change));
    publish({ ...mix, comments: change(mix.comments) });
  }

  function add(comment: SharedComment): void {
    apply((comments) => withComment(comments, comment));
  }

  async function refresh(): Promise<void> {
    const missed: Change[] = [];
    missedByRefresh.add(missed);
    const answer = await fetchMix();
    missedByRefresh.delete(missed);
    if (answer.ok) {
      const comments = missed.reduce(
        (list, change) => change(list),
        answer.body.comments,
      );
      publish({ ...answer.body, comments });
    } else if (answer.gone) {
      ending.abort();
    } else if (socket.connected) {
      setTimeout(() => void refresh(), RETRY_MS);
    }
  }

  async function recover(): Promise<void> {
    if (ending.signal.aborted) return;
    // Socket.IO retries by itself, unless the server turned it away.
    if (!socket.active) {
      await refresh();
      setTimeout(() => ending.signal.aborted || socket.connect(), RETRY_MS);
    }
    status.textContent = "Reconnecting…";
  }

  socket.on("connect", () => {
    status.textContent = "";
    void refresh();
  });
  socket.on("disconnect", recover);
  socket.on("connect_error", recover);
  socket.on("comment:new", add);
  socket.on("comment:deleted", ({ id }) =>
    apply((comments) => comments.filter((comment) => comment.id !== id)),
  );
  ending.signal.addEventListener("abort", () => socket.disconnect());

  return {
    watch(show) {
      watchers.push(show);
      show(mix);
    },
    add,
    refresh,
    end: () => ending.abort(),
  };
}
