import { useState, type ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { mediaUrl } from "@/lib/api/client";
import { useOnline } from "@/lib/api/connection";
import { saveDownload } from "@/lib/device/saveDownload";
import { dotted, formatSize } from "@/lib/format";

interface Download {
  url: string;
  fileName: string;
}

export function DownloadButton({
  label,
  locate,
}: {
  label: string;
  locate: () => Download | Promise<Download>;
}): ReactElement {
  const online = useOnline();
  const [receivedBytes, setReceivedBytes] = useState<number | null>(null);
  const download = async (): Promise<void> => {
    setReceivedBytes(0);
    const { url, fileName } = await locate();
    await saveDownload(mediaUrl(url), fileName, setReceivedBytes);
  };
  return (
    <Button
      label={dotted(label, receivedBytes ? formatSize(receivedBytes) : null)}
      icon="download"
      variant="outline"
      disabled={!online}
      busy={receivedBytes !== null}
      onPress={() => download().finally(() => setReceivedBytes(null))}
    />
  );
}
