import { useState, type ReactNode } from "react";
import { Keyboard, Platform } from "react-native";
import { DateTimePicker } from "@expo/ui/community/datetime-picker";

import { colors } from "@mixver/theme/colors";

// The picker speaks in the device's time zone, a calendar date in none.
const toLocalNoon = (date: string): Date => new Date(`${date}T12:00:00`);
const toCalendarDate = (day: Date): string =>
  new Date(Date.UTC(day.getFullYear(), day.getMonth(), day.getDate()))
    .toISOString()
    .slice(0, 10);

/** The system's date picker. Draw `calendar` under the field that it fills. */
export function useCalendar(
  date: string | undefined,
  onPick: (date: string) => void,
): { toggle: () => void; calendar: ReactNode } {
  const [isOpen, setOpen] = useState(false);
  const [today] = useState(() => new Date());
  return {
    toggle() {
      Keyboard.dismiss();
      setOpen(!isOpen);
    },
    calendar: isOpen && (
      <DateTimePicker
        value={date ? toLocalNoon(date) : today}
        display="inline"
        themeVariant="dark"
        accentColor={colors.primary}
        onDismiss={() => setOpen(false)}
        onValueChange={(_event, day) => {
          // Android's is a dialog with OK; iOS reports each turn of its year wheel.
          if (Platform.OS === "android") setOpen(false);
          onPick(toCalendarDate(day));
        }}
      />
    ),
  };
}
