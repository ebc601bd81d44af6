import { useRef, type ReactNode } from "react";

export function useCalendar(
  date: string | undefined,
  onPick: (date: string) => void,
): { toggle: () => void; calendar: ReactNode } {
  const input = useRef<HTMLInputElement>(null);
  return {
    toggle: () => input.current?.showPicker(),
    // Unseen, but laid out, since the browser opens its calendar beside it.
    calendar: (
      <input
        ref={input}
        type="date"
        aria-hidden
        tabIndex={-1}
        value={date ?? ""}
        onChange={({ target }) => onPick(target.value)}
        style={{
          position: "absolute",
          bottom: 0,
          opacity: 0,
          colorScheme: "dark",
          pointerEvents: "none",
        }}
      />
    ),
  };
}
