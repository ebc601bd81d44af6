import type { WidgetTaskHandlerProps } from "react-native-android-widget";

import { startPlayer } from "@/lib/player/lifecycle";
import { pause, play, skipForward } from "@/lib/player/transport";
import { androidWidget, type WidgetCommand } from "./androidWidget";
import { widgetContent } from "./widgetContent";

const COMMANDS: Record<WidgetCommand, () => void> = {
  PLAY: play,
  PAUSE: pause,
  NEXT: skipForward,
};

/** Android runs this for its widget, also when the app has no screen open. */
export async function widgetTask({
  clickAction,
  renderWidget,
}: WidgetTaskHandlerProps): Promise<void> {
  await startPlayer();
  COMMANDS[clickAction as WidgetCommand]?.();
  renderWidget(androidWidget(widgetContent()));
}
