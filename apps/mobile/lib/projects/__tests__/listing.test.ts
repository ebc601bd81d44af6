import { MAX_LISTED_PROJECTS } from "@mixver/contract/projectList";

import { listing } from "../listing";

test("a full list refuses one more project before the edit is queued", () => {
  const ids = Array.from({ length: MAX_LISTED_PROJECTS }, (_, at) => `p${at}`);
  expect(listing(ids.slice(0, -1), ids.at(-1), true).projectIds).toEqual(ids);
  expect(() => listing(ids, "another", true)).toThrow("At most 500 projects");
});
