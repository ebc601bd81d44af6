"use no memo";

import type { ReactElement } from "react";
import type { WidgetEnvironment } from "expo-widgets";
import { HStack, Image, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  resizable,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";

import type { WidgetContent } from "./widgetContent";

export interface IosWidgetProps extends WidgetContent {
  link: string;
  ink: Record<"ground" | "text" | "muted" | "accent", string>;
}

/**
 * Runs in the widget's own process, as source text, so it can use nothing but
 * its props and Expo UI.
 */
export function NowPlayingLayout(
  props: IosWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  "widget";
  const { state, title, artist, status, artworkUri, link, ink } = props;
  const isSmall = environment.widgetFamily === "systemSmall";
  const side = isSmall ? 64 : 120;
  const shape = [frame({ width: side, height: side }), cornerRadius(8)];
  const ground = [containerBackground(ink.ground, "widget"), widgetURL(link)];
  const artwork = artworkUri ? (
    <Image uiImage={artworkUri} modifiers={[resizable(), ...shape]} />
  ) : (
    <Image
      systemName="waveform"
      color={ink.accent}
      size={32}
      modifiers={shape}
    />
  );
  const words = (
    <VStack alignment="leading" spacing={2}>
      <Text
        modifiers={[
          font({ size: isSmall ? 14 : 18, weight: "semibold" }),
          foregroundStyle(ink.text),
          lineLimit(isSmall ? 1 : 2),
        ]}
      >
        {title}
      </Text>
      <Text
        modifiers={[
          font({ size: 14 }),
          foregroundStyle(ink.muted),
          lineLimit(1),
        ]}
      >
        {artist}
      </Text>
      <Text
        modifiers={[
          font({ size: 12, design: "monospaced" }),
          foregroundStyle(state === "playing" ? ink.accent : ink.muted),
        ]}
      >
        {status}
      </Text>
    </VStack>
  );
  return (
    <HStack spacing={0} modifiers={ground}>
      {isSmall ? (
        <VStack alignment="leading" spacing={8}>
          {artwork}
          {words}
        </VStack>
      ) : (
        <HStack spacing={16}>
          {artwork}
          {words}
        </HStack>
      )}
      <Spacer minLength={0} />
    </HStack>
  );
}
