import { linkId } from "./api";

export interface Draft {
  timeSec: number;
  text: string;
  /** Names this very comment to the server, however often it is sent. */
  key: string;
}

interface Slot<Value> {
  read(): Value | null;
  write(value: Value | null): void;
}

/** Outlives the page where the browser allows storage; some refuse it. */
function slot<Value>(name: string): Slot<Value> {
  const key = `mixver.listen.v1.${name}`;
  let current: Value | null = null;
  try {
    current = JSON.parse(localStorage.getItem(key) ?? "null") as Value | null;
  } catch (error) {
    console.warn(`The saved ${name} could not be read`, error);
  }
  return {
    read: () => current,
    write(value) {
      current = value;
      try {
        if (value === null) localStorage.removeItem(key);
        else localStorage.setItem(key, JSON.stringify(value));
      } catch (error) {
        console.warn(`The ${name} could not be saved`, error);
      }
    },
  };
}

export const savedName = slot<string>("name");
export const savedDraft = slot<Draft>(`draft.${linkId}`);
