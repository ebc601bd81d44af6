import { formatTime } from "@mixver/audio/time";
import type { SharedComment } from "@mixver/contract/sharing";

import { byId, find, fromTemplate } from "./dom";
import type { LiveMix } from "./liveMix";
import type { Playback } from "./playback";
import { placeAt } from "./waveform";

interface Shown {
  timeSec: number;
  row: HTMLElement;
  marker: HTMLElement;
}

/** How long a comment stays lit after the playhead has passed it. */
const LIT_SEC = 4;
/** A seek may land a hair before the moment that it asked for. */
const SEEK_SLACK_SEC = 0.05;

const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: "numeric",
  month: "short",
  hour: "numeric",
  minute: "2-digit",
});

function draw(comment: SharedComment, playback: Playback): Shown {
  const { authorName, timeSec, text, createdAt } = comment;
  const time = formatTime(timeSec);
  const row = find(fromTemplate("comment-row"), "li");
  const button = find(row, "button");
  button.textContent = time;
  button.setAttribute("aria-label", `Play from ${time}`);
  find(row, "bdi").textContent = authorName;
  find(row, "time").textContent = dateFormat.format(new Date(createdAt));
  find(row, ".text").textContent = text;

  // A shortcut for the pointer; the row does the same for the keyboard.
  const marker = document.createElement("button");
  marker.className = "marker";
  marker.tabIndex = -1;
  marker.title = `${time} ${authorName}: ${text}`;
  marker.dataset.initial = [...authorName.toUpperCase()][0];
  placeAt(marker, timeSec, playback.durationSec);

  button.onclick = marker.onclick = () => {
    playback.seek(timeSec);
    playback.play();
  };
  return { timeSec, row, marker };
}

export function mountCommentList(playback: Playback, live: LiveMix): void {
  const list = byId("comment-list");
  const markers = byId("markers");
  const shown = new Map<string, Shown>();

  // Rows that stay are left in place, so that focus and scroll stay too.
  live.watch(({ comments }) => {
    const ids = new Set(comments.map(({ id }) => id));
    for (const [id, { row, marker }] of shown) {
      if (ids.has(id)) continue;
      row.remove();
      marker.remove();
      shown.delete(id);
    }
    comments.forEach((comment, index) => {
      if (shown.has(comment.id)) return;
      const drawn = draw(comment, playback);
      shown.set(comment.id, drawn);
      list.insertBefore(drawn.row, list.children.item(index));
      markers.append(drawn.marker);
    });
    byId("comment-count").textContent = String(comments.length || "");
    byId("no-comments").hidden = comments.length > 0;
  });

  playback.watch(() => {
    const now = playback.isPlaying() ? playback.position() : -Infinity;
    for (const { timeSec, row, marker } of shown.values()) {
      const isLit = now >= timeSec - SEEK_SLACK_SEC && now < timeSec + LIT_SEC;
      row.classList.toggle("current", isLit);
      marker.classList.toggle("current", isLit);
    }
  });
}
