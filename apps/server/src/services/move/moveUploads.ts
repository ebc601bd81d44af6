import { VERSION_LIMITS } from "@mixver/contract/versions";

import { partialKey } from "../../adapters/diskStore";
import type { MediaStore } from "../../adapters/mediaStore";
import type { Context } from "../../context";
import { allUploads } from "../../repos/tableCopy";
import type { UploadRow } from "../../repos/tables/versions";
import { listParts, savePart, updateUpload } from "../../repos/uploads";

const { partBytes } = VERSION_LIMITS;

/** Opens the upload anew in the target, with the parts that had arrived. */
async function moveUpload(
  source: Context,
  target: MediaStore,
  { id, mediaKey: key, storeUploadId }: UploadRow,
): Promise<void> {
  const partial = partialKey({ key, uploadId: storeUploadId });
  const length = await source.media.size(partial);
  if (length === null) return;

  const uploadId = await target.beginUpload(key);
  await updateUpload(source.db, id, { storeUploadId: uploadId });
  for (const row of await listParts(source.db, id)) {
    const offset = (row.part - 1) * partBytes;
    const size = Math.min(partBytes, length - offset);
    if (row.receipt === null || size <= 0) continue;
    const receipt = await target.writePart(
      { key, uploadId },
      { number: row.part, offset, size },
      await source.media.read(partial, {
        start: offset,
        end: offset + size - 1,
      }),
    );
    await savePart(source.db, { ...row, receipt });
  }
}

/** Lets unfinished uploads go on in the target. It rewrites the source's rows. */
export async function moveUploads(
  source: Context,
  target: MediaStore,
): Promise<void> {
  for (const upload of await allUploads(source.db)) {
    await moveUpload(source, target, upload);
  }
}
