const { name } = require("./widget.json");

const label = "Now playing";
const description = "The mix that is playing.";

/**
 * expo-video is not listed: only its route picker is used, and its plugin
 * removes the background audio mode when told that video needs none.
 *
 * @type {NonNullable<import("expo/config").ExpoConfig["plugins"]>}
 */
const playerPlugins = [
  [
    "expo-audio",
    {
      enableBackgroundPlayback: true,
      microphonePermission: false,
      recordAudioAndroid: false,
    },
  ],
  [
    "expo-widgets",
    {
      widgets: [
        {
          name,
          displayName: label,
          description,
          ios: { supportedFamilies: ["systemSmall", "systemMedium"] },
        },
      ],
    },
  ],
  [
    "react-native-android-widget",
    {
      widgets: [
        {
          name,
          label,
          description,
          minWidth: "250dp",
          minHeight: "56dp",
          targetCellWidth: 4,
          targetCellHeight: 1,
          resizeMode: "horizontal",
          // The shortest period allowed. It corrects a widget that still says
          // "Playing" after the system ended the app.
          updatePeriodMillis: 30 * 60 * 1000,
        },
      ],
    },
  ],
];

module.exports = { playerPlugins };
