/** The server that this build was made for; empty if the user must name one. */
export const HOME_SERVER_URL: string = process.env.EXPO_PUBLIC_SERVER_URL ?? "";
