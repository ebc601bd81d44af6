export { View as VideoAirPlayButton } from "react-native";
