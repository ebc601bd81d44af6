import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { formatTime } from "@mixver/audio/time";
import type { Comment } from "@mixver/contract/comments";

import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

export function CommentRow({
  comment,
  detail,
  isNew = false,
  maxLines,
  trailing,
  onPress,
}: {
  comment: Comment;
  /** The muted words after the author's name. */
  detail: string;
  isNew?: boolean;
  maxLines?: number;
  trailing?: ReactNode;
  onPress: () => unknown;
}): ReactElement {
  return (
    <View className="flex-row items-start">
      <Touchable
        accessibilityHint="Plays the mix from this moment"
        className="flex-1 flex-row items-start gap-3 py-2.5"
        onPress={onPress}
      >
        <Pill label={formatTime(comment.timeSec)} tone="accent" />
        <View className="flex-1 overflow-hidden">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="strong" numberOfLines={1}>
              {comment.authorName}
            </Text>
            <Text variant="small" tone="muted" numberOfLines={1}>
              {detail}
            </Text>
            {isNew && (
              <Text variant="label" tone="accent">
                New
              </Text>
            )}
          </View>
          <Text numberOfLines={maxLines}>{comment.text}</Text>
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}
