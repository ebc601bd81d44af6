// Only Android's widget calls back into the app; see the twin.
export {};
