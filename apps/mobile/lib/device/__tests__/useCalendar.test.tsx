import { Platform } from "react-native";
import { act, renderHook } from "@testing-library/react-native";

import { useCalendar } from "../useCalendar";

test("the picker opens on the typed day, and gives the day on the device's clock", async () => {
  const onPick = jest.fn();
  const { result } = await renderHook(() => useCalendar("2027-04-01", onPick));
  expect(result.current.calendar).toBe(false);
  await act(() => result.current.toggle());

  const { value, onValueChange } = result.current.calendar.props;
  expect(value.toDateString()).toBe("Thu Apr 01 2027");
  await act(() => onValueChange({}, new Date(2027, 11, 31, 23, 59)));
  await act(() => onValueChange({}, new Date(2028, 0, 1, 0, 0)));
  expect(onPick.mock.calls).toEqual([["2027-12-31"], ["2028-01-01"]]);
  expect(Boolean(result.current.calendar)).toBe(Platform.OS === "ios");
});
