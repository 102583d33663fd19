/** A stand-in simulates its fault while device storage holds "true" under the fault's key. */
export const FAULT_KEYS = { pushDenied: "plumlet-dev:pushDenied", uploadFails: "plumlet-dev:uploadFails" };
