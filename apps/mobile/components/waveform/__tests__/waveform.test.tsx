import { fireEvent, render, screen } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { waveformPath } from "@mixver/audio/waveform";

import { Waveform } from "../waveform";

jest.mock("@mixver/audio/waveform", () => {
  const actual = jest.requireActual("@mixver/audio/waveform");
  return { ...actual, waveformPath: jest.fn(actual.waveformPath) };
});

const peaks = [10, 200, 90];
const onSeek = jest.fn();
const at = (positionSec) => (
  <GestureHandlerRootView>
    <Waveform
      {...{ peaks, onSeek, positionSec }}
      durationSec={200}
      markers={[100]}
    />
  </GestureHandlerRootView>
);

test("a tick moves the playhead without redrawing bars; a screen reader can seek", async () => {
  await render(at(83));
  const slider = screen.getByRole("slider", { name: "Position" });
  await fireEvent(slider, "layout", {
    nativeEvent: { layout: { width: 300 } },
  });
  expect(slider).toHaveAccessibilityValue({ text: "1:23 of 3:20" });
  expect(screen.getByTestId("comment-marker")).toHaveStyle({ left: 146 });

  waveformPath.mockClear();
  await screen.rerender(at(198));
  expect(waveformPath).not.toHaveBeenCalled();

  for (const actionName of ["decrement", "increment"]) {
    await fireEvent(slider, "accessibilityAction", {
      nativeEvent: { actionName },
    });
  }
  expect(onSeek.mock.calls).toEqual([[193], [200]]);
});
