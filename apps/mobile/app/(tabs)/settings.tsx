export { SettingsScreen as default } from "@/components/settings/settingsScreen";
