import { describe, expect, it } from "vitest";

import { PROFILE_LINK_LENGTH, profileLinkField } from "../profileLink";

describe("the profile link", () => {
  it.each([
    [" https://music.example/artist/aB3 ", "https://music.example/artist/aB3"],
    ["Lowtide.Music.example", "https://lowtide.music.example"],
    ["Https://music.example/a?si=X", "https://music.example/a?si=X"],
    ["Listen to Low Tide\nhttps://music.example/a", "https://music.example/a"],
    ["<http://studio:8080/me>", "http://studio:8080/me"],
    ["", null],
  ])("reads %j", (text, link) => {
    expect(profileLinkField.validateSync(text)).toBe(link);
  });

  it.each([
    "Low Tide",
    "lowtide",
    "music:artist:aB3",
    "ftp://music.example/a",
    "javascript:alert(1)",
    "robin@music.example",
    "https://robin:secret@music.example/",
    "https://",
  ])("refuses %j", (text) => {
    expect(() => profileLinkField.validateSync(text)).toThrow("web address");
  });

  it("has a length limit", () => {
    const longest = "https://music.example/".padEnd(PROFILE_LINK_LENGTH, "a");
    expect(profileLinkField.validateSync(longest)).toBe(longest);
    expect(() => profileLinkField.validateSync(`${longest}a`)).toThrow(
      "at most 500",
    );
  });
});
