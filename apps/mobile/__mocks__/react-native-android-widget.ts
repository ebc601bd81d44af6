import { NativeModules } from "react-native";

/** The real library, over a home screen that has one widget on it. */
NativeModules.AndroidWidget = {
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1 }],
  drawWidgetById({ light }) {
    this.drawn = light;
  },
};

module.exports = jest.requireActual("react-native-android-widget");
