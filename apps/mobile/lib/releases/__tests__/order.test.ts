import { inOrderOfUrgency } from "../order";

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
