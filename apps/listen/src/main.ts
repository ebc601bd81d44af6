import { LINK_INACTIVE, type SharedMix } from "@mixver/contract/sharing";

import { fetchMix } from "./api";
import { mountCommentList } from "./commentList";
import { mountComposer } from "./composer";
import { mountDataSaver } from "./dataSaver";
import { byId, showView } from "./dom";
import { followMix } from "./liveMix";
import { claimMediaSession } from "./mediaSession";
import { savedDraft } from "./memory";
import { createPlayback } from "./playback";
import { mountTransport } from "./transport";
import { mountWaveform } from "./waveform";

const LONG_TITLE = 28;

function showInactive(): void {
  showView("inactive");
  document.title = byId("inactive-title").textContent = LINK_INACTIVE;
  const unsent = savedDraft.read()?.text ?? "";
  byId("unsent").hidden = !unsent;
  byId("unsent-text").textContent = unsent;
}

function showUnreachable(reason: string): void {
  showView("unreachable");
  byId("unreachable-reason").textContent = reason;
  byId("retry").onclick = () => location.reload();
}

function showHeader(mix: SharedMix, coverUrl: string): void {
  document.title = `v${mix.number} · ${mix.title}`;
  byId("title").textContent = mix.title;
  byId("title").classList.toggle("long", mix.title.length > LONG_TITLE);
  byId("artist").textContent = mix.artistName;
  byId("number").textContent = `v${mix.number}`;
  byId("label").textContent = mix.label;
  byId<HTMLImageElement>("artwork").src = coverUrl;
  byId<HTMLImageElement>("glow").src = coverUrl;
}

function showMix(mix: SharedMix): void {
  const coverUrl =
    mix.thumbnailUrl ?? byId<HTMLLinkElement>("placeholder-cover").href;
  showView("mix");
  showHeader(mix, coverUrl);

  const ending = new AbortController();
  ending.signal.addEventListener("abort", () => queueMicrotask(showInactive));
  const live = followMix(mix, ending);
  const playback = createPlayback(mix, ending.signal);
  const composer = mountComposer(playback, live);
  mountWaveform(mix, playback, composer);
  mountTransport(playback, composer, live);
  mountDataSaver(playback, live);
  mountCommentList(playback, live);
  claimMediaSession(mix, coverUrl, playback, ending.signal);
}

void fetchMix().then((answer) => {
  if (answer.ok) showMix(answer.body);
  else if (answer.gone) showInactive();
  else showUnreachable(answer.message);
});
