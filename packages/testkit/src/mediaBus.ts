import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { promisify } from "node:util";

/** What a desktop's media widget would show. */
export interface SystemMedia {
  status: string;
  title: string;
  artist: string;
  album: string;
  artUrl: string;
  lengthSec: number;
  positionSec: number;
}

export interface MediaBus {
  /** The environment for the one browser that is to use this bus. */
  env: Record<string, string>;
  /** Runs playerctl, as in `send("next")` or `send("position", "20")`. */
  send(...command: string[]): Promise<string>;
  /** Null while no player offers controls. */
  read(): Promise<SystemMedia | null>;
  close(): void;
}

const FORMAT = [
  "status",
  "title",
  "artist",
  "album",
  "mpris:artUrl",
  "mpris:length",
  "position",
]
  .map((field) => `{{${field}}}`)
  .join("\n");

/** A private D-Bus session, on which playerctl drives a browser over MPRIS. */
export async function startMediaBus(): Promise<MediaBus> {
  const daemon = spawn("dbus-daemon", ["--session", "--print-address"], {
    stdio: ["ignore", "pipe", "ignore"],
  });
  const [address] = await once(createInterface(daemon.stdout), "line");
  const env = { ...process.env, DBUS_SESSION_BUS_ADDRESS: String(address) };
  const send = async (...command: string[]): Promise<string> =>
    (await promisify(execFile)("playerctl", command, { env })).stdout;

  async function read(): Promise<SystemMedia | null> {
    const text = await send("metadata", "--format", FORMAT).catch(
      (error: Error) => {
        if (/No player/.test(error.message)) return "";
        throw error;
      },
    );
    const [
      status = "",
      title,
      artist = "",
      album = "",
      artUrl = "",
      ...micros
    ] = text.split("\n");
    if (!title) return null;
    const [lengthSec = 0, positionSec = 0] = micros.map((n) => Number(n) / 1e6);
    return { status, title, artist, album, artUrl, lengthSec, positionSec };
  }

  return { env, send, read, close: () => void daemon.kill() };
}
