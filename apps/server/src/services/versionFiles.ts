import { AppError } from "../errors";
import type { ServedFile } from "./mediaUrls";

export async function resolveVersionFile(
  ..._args: unknown[]
): Promise<ServedFile> {
  throw new AppError("not_found", "File not found.");
}
