import type { Release } from "@mixver/contract/releases";

const UNDATED = "9999";

/** What is due soonest first, then the undated, then what is already out. */
export function inOrderOfUrgency(releases: Release[]): Release[] {
  const coming = releases.filter(({ status }) => status !== "released");
  const due = ({ targetDate }: Release): string => targetDate ?? UNDATED;
  return [
    ...coming.sort((a, b) => due(a).localeCompare(due(b))),
    ...releases.filter(({ status }) => status === "released"),
  ];
}
