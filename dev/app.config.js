const { expo } = require("../app.json");

// Asset and plugin paths are relative to the Expo root, which for development is this directory.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));
