import { formatTime } from "@mixver/audio/time";

import { postComment } from "./api";
import { byId } from "./dom";
import type { LiveMix } from "./liveMix";
import { savedDraft, savedName, type Draft } from "./memory";
import type { Playback } from "./playback";

export interface Composer {
  /** Opens the box at the playhead. A started comment keeps its own time. */
  open(options: { focus: boolean }): void;
}

function newDraft(timeSec: number, text: string): Draft {
  // randomUUID is missing on plain HTTP, as on a studio's own network.
  const key = crypto.getRandomValues(new Uint32Array(4)).join("-");
  return { timeSec, text, key };
}

export function mountComposer(playback: Playback, live: LiveMix): Composer {
  const form = byId<HTMLFormElement>("composer");
  const name = byId<HTMLInputElement>("author-name");
  const text = byId<HTMLTextAreaElement>("draft-text");
  const nameField = byId("name-field");
  const knownName = byId("known-name");
  const changeName = byId("change-name");
  const draftTime = byId("draft-time");
  const move = byId("move-draft");
  const post = byId("post");
  const problem = byId("draft-problem");
  const opener = byId("add-comment");
  let draft = savedDraft.read() ?? newDraft(0, "");

  function showTimes(): void {
    const playhead = formatTime(playback.position());
    draftTime.textContent = formatTime(draft.timeSec);
    move.textContent = `Move to ${playhead}`;
    move.hidden = playback.isPlaying() || playhead === draftTime.textContent;
  }

  function write(timeSec: number): void {
    draft = newDraft(timeSec, text.value);
    savedDraft.write(draft.text.trim() ? draft : null);
    showTimes();
  }

  function askName(ask: boolean): void {
    nameField.hidden = !ask;
    changeName.hidden = ask;
    knownName.textContent = name.value;
  }

  function complain(message: string, field?: HTMLElement): void {
    problem.textContent = message;
    for (const input of [name, text]) {
      input.setAttribute("aria-invalid", String(input === field));
    }
    field?.focus();
  }

  function setSending(sending: boolean): void {
    name.readOnly = text.readOnly = sending;
    post.setAttribute("aria-disabled", String(sending));
  }

  function close(): void {
    const hadFocus = form.contains(document.activeElement);
    complain("");
    form.hidden = true;
    if (hadFocus) opener.focus({ preventScroll: true });
  }

  async function send(): Promise<void> {
    if (text.readOnly) return;
    if (!name.value.trim()) return complain("Enter your name", name);
    if (!text.value.trim()) return complain("Write a comment first", text);
    complain("");
    setSending(true);
    const answer = await postComment(
      { authorName: name.value, timeSec: draft.timeSec, text: draft.text },
      draft.key,
    );
    setSending(false);
    if (answer.ok) {
      savedName.write((name.value = answer.body.authorName));
      askName(false);
      text.value = "";
      write(draft.timeSec);
      close();
      live.add(answer.body);
    } else if (answer.gone) {
      live.end();
    } else {
      complain(`Not sent, but your text is kept. ${answer.message}`);
    }
  }

  name.value = savedName.read() ?? "";
  text.value = draft.text;
  form.hidden = !draft.text;
  askName(!name.value);
  playback.watch(showTimes);

  name.oninput = text.oninput = () => write(draft.timeSec);
  move.onclick = () => write(playback.position());
  byId("close-composer").onclick = close;
  changeName.onclick = () => {
    askName(true);
    name.select();
  };
  form.onsubmit = (event) => {
    event.preventDefault();
    void send();
  };
  form.onkeydown = (event) => {
    if (event.isComposing) return;
    if (event.key === "Escape") close();
    if (event.key !== "Enter") return;
    if (event.ctrlKey || event.metaKey) void send();
    else if (event.target === name) text.focus();
    else return;
    event.preventDefault();
  };

  return {
    open({ focus }) {
      if (!text.value.trim()) write(playback.position());
      form.hidden = false;
      form.scrollIntoView({ block: "nearest" });
      if (focus) (name.value ? text : name).focus();
    },
  };
}
