import nativewind from "nativewind/preset";

import { cssVariables, palette } from "@mixver/theme/colors";
import {
  COLUMN_WIDTH,
  fontSizes,
  radii,
  TOUCH_TARGET,
} from "@mixver/theme/layout";

const mapValues = (table, convert) =>
  Object.fromEntries(
    Object.entries(table).map(([name, value]) => [name, convert(value, name)]),
  );
const px = (size) => `${Math.round(size)}px`;
const lineHeight = (size) => px(size * (size > fontSizes.lead ? 1.2 : 1.4));

export default {
  content: ["./{app,components,lib/device}/**/*.tsx", "!**/__tests__/**"],
  presets: [nativewind],
  darkMode: "class",
  theme: {
    extend: {
      colors: mapValues(
        palette,
        (_, name) => `hsl(var(--${name}) / <alpha-value>)`,
      ),
      borderRadius: mapValues(radii, px),
      fontSize: mapValues(fontSizes, (size) => [px(size), lineHeight(size)]),
      fontFamily: {
        regular: "DMSans_400Regular",
        strong: "DMSans_600SemiBold",
        figure: "IBMPlexMono_400Regular",
        wordmark: "CrimsonPro_400Regular_Italic",
      },
      spacing: { touch: px(TOUCH_TARGET), column: px(COLUMN_WIDTH) },
    },
  },
  plugins: [({ addBase }) => addBase({ ":root": cssVariables })],
};
