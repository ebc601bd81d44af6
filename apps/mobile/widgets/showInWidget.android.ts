import { requestWidgetUpdate } from "react-native-android-widget";

import { androidWidget } from "./androidWidget";
import widget from "./widget.json";
import type { WidgetContent } from "./widgetContent";

let latest: WidgetContent;

export function showInWidget(content: WidgetContent): Promise<void> {
  latest = content;
  // Drawing comes later, when a newer request may have been made.
  return requestWidgetUpdate({
    widgetName: widget.name,
    renderWidget: () => androidWidget(latest),
  });
}
