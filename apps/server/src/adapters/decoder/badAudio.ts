import { BadAudioError, type BadAudioKind } from "./decoder";

const REASONS: Record<BadAudioKind, string> = {
  empty: "The file is empty. Bounce it again.",
  not_audio: "The file is not WAV, AIFF, MP3, M4A or FLAC audio.",
  truncated:
    "The file is truncated: it ends before its audio does. Wait for the bounce or copy to finish, then upload it again.",
  no_audio: "The file has a header but no audio in it. Bounce it again.",
  unsupported:
    "The file uses an unsupported audio codec. Bounce it as a plain WAV.",
  damaged: "The file is damaged and cannot be decoded. Bounce it again.",
  too_long:
    "The file is too long: it holds more than about three hours of CD-quality audio.",
};

export function badAudio(kind: BadAudioKind): BadAudioError {
  return new BadAudioError(kind, REASONS[kind]);
}
