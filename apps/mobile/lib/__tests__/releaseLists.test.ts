import { MAX_LISTED_PROJECTS } from "@mixver/contract/projectList";

import { listing } from "../projectListEdits";
import { inOrderOfUrgency } from "../releaseOrder";

test("releases go by target date, then the undated, then those that are out", () => {
  const out = { status: "released", targetDate: "2020-01-01" };
  const undated = { status: "planned", targetDate: null };
  const later = { status: "in_progress", targetDate: "2027-11-02" };
  const sooner = { status: "planned", targetDate: "2027-04-30" };
  expect(inOrderOfUrgency([out, undated, later, sooner])).toEqual([
    sooner,
    later,
    undated,
    out,
  ]);
});

test("a full list refuses one more project before the edit is queued", () => {
  const ids = Array.from({ length: MAX_LISTED_PROJECTS }, (_, at) => `p${at}`);
  expect(listing(ids.slice(0, -1), ids.at(-1), true).projectIds).toEqual(ids);
  expect(() => listing(ids, "another", true)).toThrow("At most 500 projects");
});
