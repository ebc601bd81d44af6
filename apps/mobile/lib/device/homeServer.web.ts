export const HOME_SERVER_URL: string =
  (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || window.location.origin;
