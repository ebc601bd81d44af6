import { Directory, File, Paths } from "expo-file-system";
import { utf8ToBytes } from "@noble/hashes/utils.js";

const SAMPLE_RATE = 8000;
const SAMPLE_BYTES = 2;
const HEADER_BYTES = 44;

function monoWavHeader(dataBytes: number): Uint8Array {
  const header = utf8ToBytes("RIFF____WAVEfmt ____________________data____");
  const fields = new DataView(header.buffer);
  fields.setUint32(4, HEADER_BYTES - 8 + dataBytes, true);
  fields.setUint32(16, 16, true);
  fields.setUint16(20, 1, true);
  fields.setUint16(22, 1, true);
  fields.setUint32(24, SAMPLE_RATE, true);
  fields.setUint32(28, SAMPLE_RATE * SAMPLE_BYTES, true);
  fields.setUint16(32, SAMPLE_BYTES, true);
  fields.setUint16(34, SAMPLE_BYTES * 8, true);
  fields.setUint32(40, dataBytes, true);
  return header;
}

/** Writes only the two ends: the file system reads the hole between as zeros. */
function writeSilence(file: File, dataBytes: number): void {
  file.create();
  const handle = file.open();
  try {
    handle.writeBytesSync(monoWavHeader(dataBytes));
    handle.offset = HEADER_BYTES + dataBytes - SAMPLE_BYTES;
    handle.writeBytesSync(new Uint8Array(SAMPLE_BYTES));
  } finally {
    handle.close();
  }
}

/** A silent WAV of that length, in place of the last one. Null on a full disk. */
export function silenceFile(durationSec: number): string | null {
  const dataBytes = Math.ceil(durationSec * SAMPLE_RATE) * SAMPLE_BYTES;
  const folder = new Directory(Paths.cache, "silence");
  const file = new File(folder, `${dataBytes}.wav`);
  try {
    if (file.exists && file.size === HEADER_BYTES + dataBytes) return file.uri;
    if (folder.exists) folder.delete();
    folder.create();
    writeSilence(file, dataBytes);
    return file.uri;
  } catch (error) {
    console.warn("Playback cannot wait for the network.", error);
    return null;
  }
}
