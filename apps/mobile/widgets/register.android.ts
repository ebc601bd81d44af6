import { registerWidgetTaskHandler } from "react-native-android-widget";

import { widgetTask } from "./widgetTask";

registerWidgetTaskHandler(widgetTask);
