import type { CoverArtist } from "./coverArtist";

/** Either artist loads at its first job, so that the server starts quickly. */
export function createCoverArtist(imageApiUrl?: string): CoverArtist {
  return {
    kind: imageApiUrl ? "image_server" : "procedural",
    async draw(brief) {
      if (imageApiUrl) {
        const { askImageServer } = await import("./imageServer");
        return askImageServer(imageApiUrl, brief.prompt);
      }
      const { composeCovers } = await import("./procedural/composeCovers");
      return composeCovers(brief);
    },
  };
}
