export const MESSAGES = {
  invalidCredentials: "ID or password incorrect",
  accountDisabled: "Account disabled — contact your facility",
  sessionExpired: "Your session has ended. Sign in again.",
  offline: "Offline — changes will sync",
  noConnection: "No connection. Check the Wi-Fi and try again.",
  sendNeedsConnection: "Sending needs a connection.",
  permissionDenied: "You do not have access to this. Ask your facility’s admin.",
  unexpectedError: "Something went wrong. Try again.",
  noChildren: "No children registered for this class",
  mediaNotSetUp: "Photos and files are not set up for this facility.",
  pushNotSetUp: "Push notifications are not set up for this facility.",
} as const;
