import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { Platform, processColor, StyleSheet } from "react-native";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { StyleSheet as CompiledStyles } from "nativewind";
import { cssToReactNativeRuntime } from "react-native-css-interop/dist/css-to-rn";

import { colors } from "@mixver/theme/colors";
import { TOUCH_TARGET } from "@mixver/theme/layout";

import { Input } from "../input";
import { Pill } from "../pill";
import { Checkbox } from "../toggles";

jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  isLoaded: () => true,
}));

const styleOf = (element) => StyleSheet.flatten(element.props.style);
const argb = (color) => processColor(color) >>> 0;

// Under jest a class name has no effect, unless given what Metro compiles.
beforeAll(() => {
  const css = execFileSync(
    process.execPath,
    [require.resolve("tailwindcss/lib/cli"), "--input", "global.css"],
    {
      cwd: join(__dirname, "../../.."),
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      encoding: "utf8",
      stdio: "pipe",
    },
  );
  CompiledStyles.registerCompiled(cssToReactNativeRuntime(css));
  // NativeWind registers ImageBackground, which warns that it is deprecated.
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  require("react-native-css-interop/dist/runtime/components");
});

test("the theme's colours, with their opacity, and its fonts reach native views", async () => {
  await render(<Pill label="Mix" tone="primary" />);
  const text = screen.getByText("Mix");
  expect(styleOf(text).fontFamily).toBe("IBMPlexMono_400Regular");
  expect(argb(styleOf(text).color)).toBe(argb(colors.primary));
  expect(argb(styleOf(text.parent).backgroundColor)).toBe(
    argb(`${colors.primary}1a`),
  );
});

test("a library's control takes classes, and dims while pressed", async () => {
  await render(<Checkbox label="Mixed" checked={false} onChange={() => {}} />);
  const row = screen.getByRole("checkbox");
  expect(styleOf(row).minHeight).toBe(TOUCH_TARGET);
  await fireEvent(row, "pressIn");
  expect(styleOf(row).opacity).toBeCloseTo(0.6);
});

test("a field stays mounted, so it keeps the keyboard, when its error goes", async () => {
  await render(<Input label="BPM" error="Enter a number" />);
  const field = screen.getByLabelText("BPM");
  await screen.rerender(<Input label="BPM" />);
  await fireEvent(field, "focus");
  expect(screen.getByLabelText("BPM")).toBe(field);
  expect(argb(styleOf(field).borderColor)).toBe(argb(colors.primary));
});
