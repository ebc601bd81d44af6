import { useState, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { G, Line, Path, Text as SvgText } from "react-native-svg";

import { TARGET_LUFS } from "@mixver/audio/advice";
import { formatLevel } from "@mixver/audio/levels";
import type { MasterCheck } from "@mixver/contract/loudness";
import { colors } from "@mixver/theme/colors";

import { Text } from "@/components/ui/text";
import { wholeLevel } from "@/lib/masterCheck/adviceText";
import { layOutChart } from "@/lib/masterCheck/chartLayout";

const HEIGHT = 168;
const INSET = { left: 34, right: 18, top: 8, bottom: 26 };
const AXIS_TEXT = {
  fill: colors["muted-text"],
  fontFamily: "IBMPlexMono_400Regular",
  fontSize: 12,
};

function Plot({
  check,
  width,
}: {
  check: MasterCheck;
  width: number;
}): ReactElement {
  const { line, area, targetY, levelTicks, timeTicks } = layOutChart(
    check,
    width,
    HEIGHT,
  );
  return (
    <G transform={`translate(${INSET.left} ${INSET.top})`}>
      {levelTicks.map(({ at, label }) => (
        <G key={label}>
          <Line x2={width} y1={at} y2={at} stroke={colors.border} />
          <SvgText x={-8} y={at + 4} textAnchor="end" {...AXIS_TEXT}>
            {label}
          </SvgText>
        </G>
      ))}
      {timeTicks.map(({ at, label }) => (
        <G key={label}>
          <Line x1={at} x2={at} y2={HEIGHT + 4} stroke={colors.border} />
          <SvgText x={at} y={HEIGHT + 20} textAnchor="middle" {...AXIS_TEXT}>
            {label}
          </SvgText>
        </G>
      ))}
      <Path d={area} fill={colors.primary} opacity={0.14} />
      <Line
        x2={width}
        y1={targetY}
        y2={targetY}
        stroke={colors.text}
        strokeDasharray="5 4"
      />
      <Path
        d={line}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </G>
  );
}

export function LoudnessChart({ check }: { check: MasterCheck }): ReactElement {
  const [width, setWidth] = useState(0);
  const { lufs } = check.shortTerm;
  const loudest = formatLevel(Math.max(...lufs));
  const quietest = formatLevel(Math.min(...lufs));
  const height = INSET.top + HEIGHT + INSET.bottom;
  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label={`Short-term loudness, from ${quietest} to ${loudest} LUFS`}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={height}>
            <Plot check={check} width={width - INSET.left - INSET.right} />
          </Svg>
        )}
      </View>
      <Text variant="small" tone="muted">
        LUFS over the last 3 seconds. The dashed line is the{" "}
        {wholeLevel(TARGET_LUFS)} LUFS streaming target.
      </Text>
    </View>
  );
}
