import { initializeApp } from "firebase-admin/app";
import { createFunctions } from "./src/createFunctions";

initializeApp();

module.exports = createFunctions({ pushGateway: null });
