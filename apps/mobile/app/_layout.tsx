import "../global.css";

export { CrashScreen as ErrorBoundary } from "@/components/root/crashScreen";
export { AppRoot as default } from "@/components/root/appRoot";
