const { transformSync } = require("esbuild");

/** A Jest transformer for code that needs no Babel plugin. It also turns a lazy screen's `import()` into `require`. */
exports.process = (source, path) =>
  transformSync(source, {
    // With the .mjs extension, a default import would get the whole `module.exports`.
    sourcefile: path.replace(/\.mjs$/, ".js"),
    loader: path.endsWith(".ts") ? "ts" : "tsx",
    format: "cjs",
    jsx: "automatic",
    sourcemap: true,
    supported: { "dynamic-import": false },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
