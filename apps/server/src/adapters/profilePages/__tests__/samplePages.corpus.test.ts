import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it } from "vitest";

import { CHECKOUT } from "@mixver/testkit/serverProcess";

import { useSite } from "./site";

const FOLDER = join(CHECKOUT, "../shared/profiles");
const NOTHING_ELSE = { releaseDate: null, isrc: null, upc: null };

const RELEASE_PAGES = {
  "spotify-album.html": {
    title: "Access All Arenas",
    releaseDate: "2012-12-10",
    externalId: "https://open.spotify.com/album/7CjakTZxwIF8oixONe6Bpb",
  },
  "bandcamp-album.html": {
    title: "In These Times",
    releaseDate: "2022-09-23",
    upc: "075597908541",
    externalId: "https://intlanthem.bandcamp.com/album/in-these-times",
  },
  "deezer-album.html": {
    title: "Crave",
    releaseDate: "2021-09-28",
    externalId: "https://www.deezer.com/en/album/260364202",
  },
  "soundcloud-set.html": {
    title: "Isolation EP",
    externalId: "https://soundcloud.com/officialpandaeyes/sets/isolationep",
  },
  "audiomack-song.html": {
    title: "Pain Killers",
    isrc: "USUYG1418124",
    externalId: "https://audiomack.com/key-glock/song/pain-killers",
  },
};

const fixture = useSite();
const sample = (file) => readFileSync(join(FOLDER, file), "utf8");

describe("real pages, served from loopback", () => {
  it("are all covered here", () => {
    expect(
      readdirSync(FOLDER)
        .filter((file) => file.endsWith(".html"))
        .sort(),
    ).toEqual(
      [
        ...Object.keys(RELEASE_PAGES),
        "bandcamp-artist.html",
        "spotify-artist.html",
      ].sort(),
    );
  });

  it.each(Object.entries(RELEASE_PAGES))(
    "%s is one release",
    async (file, release) => {
      expect(await fixture.read({ "/artist": sample(file) })).toMatchObject([
        { ...NOTHING_ELSE, ...release },
      ]);
    },
  );

  it("bandcamp-artist.html is ten releases with no dates", async () => {
    const releases = await fixture.read({
      "/artist": sample("bandcamp-artist.html"),
    });
    expect(releases).toMatchObject(Array(10).fill(NOTHING_ELSE));
    expect(releases.at(-1)).toMatchObject({
      title: "Kyle Pulver's Games",
      externalId: "https://infiniteammo.bandcamp.com/album/kyle-pulvers-games",
    });
  });

  it("spotify-artist.html is 15 releases, none of them from Appears On", async () => {
    const titles = await fixture.titles({
      "/artist": sample("spotify-artist.html"),
    });
    expect(titles).toHaveLength(15);
    expect([titles[0], titles.at(-1)]).toEqual(["Justice", "Randy (Mixed)"]);
  });

  it("a linked page dates the artist's album and rules out another's", async () => {
    const releases = await fixture.read({
      "/artist": sample("spotify-artist.html"),
      "/album/3ZJErwtxUtDkPlhrrSAw0R": sample("spotify-album.html"),
      "/album/4GGazqHvuKwxBjWLFaJkDL": sample("bandcamp-album.html"),
    });
    expect(releases).toHaveLength(14);
    expect(releases.filter(({ releaseDate }) => releaseDate)).toMatchObject([
      RELEASE_PAGES["spotify-album.html"],
    ]);
  });
});
