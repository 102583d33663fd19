// expo-file-system has no document directory in a browser.
export { createHttpMediaStore as createLocalMediaStore } from "./httpMediaStore";
