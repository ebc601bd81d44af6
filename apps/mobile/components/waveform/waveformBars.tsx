import { memo, type ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { waveformPath } from "@mixver/audio/waveform";

interface Props {
  peaks: readonly number[];
  width: number;
  height: number;
  color: string;
}

/** The bars alone. Memoised, so that a moving playhead never redraws them. */
export const WaveformBars = memo(function WaveformBars({
  peaks,
  width,
  height,
  color,
}: Props): ReactElement {
  return (
    <Svg width={width} height={height} style={{ flexShrink: 0 }} aria-hidden>
      <Path d={waveformPath(peaks, { width, height })} fill={color} />
    </Svg>
  );
});
