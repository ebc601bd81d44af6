import type { FileHandle } from "node:fs/promises";

import { badAudio } from "../badAudio";

const WINDOW_BYTES = 256 * 1024;

/** Small reads anywhere in a file, served from one window of it. */
export class ByteSource {
  private window = Buffer.alloc(0);
  private windowStart = 0;

  constructor(
    private readonly file: FileHandle,
    readonly size: number,
  ) {}

  /** Up to `length` bytes; fewer at the end of the file. */
  async peek(position: number, length: number): Promise<Buffer> {
    const windowEnd = this.windowStart + this.window.length;
    const end = Math.min(position + length, this.size);
    if (position < this.windowStart || end > windowEnd) {
      const buffer = Buffer.allocUnsafe(Math.max(length, WINDOW_BYTES));
      const { bytesRead } = await this.file.read({ buffer, position });
      this.window = buffer.subarray(0, bytesRead);
      this.windowStart = position;
    }
    const offset = position - this.windowStart;
    return this.window.subarray(offset, offset + length);
  }

  /** Exactly `length` bytes, which the file's structure has promised. */
  async read(position: number, length: number): Promise<Buffer> {
    if (position + length > this.size) throw badAudio("truncated");
    return this.peek(position, length);
  }

  async tag(position: number): Promise<string> {
    return (await this.peek(position, 4)).toString("latin1");
  }
}
