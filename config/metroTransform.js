const { readdirSync } = require("node:fs");
const path = require("node:path");

const ROOT_DIRECTORY = path.dirname(require.resolve("../package.json"));
const EAGER_DIRECTORIES = ["app", "components", "hooks", "utils/chart"];

/** These evaluate their imports at once, so that preloading a screen covers all that it renders. */
function listEagerFiles() {
  return EAGER_DIRECTORIES.flatMap((name) => {
    const directory = path.join(ROOT_DIRECTORY, name);
    return readdirSync(directory, { recursive: true }).map((file) =>
      path.join(directory, file),
    );
  }).filter((file) => path.dirname(file) !== path.join(ROOT_DIRECTORY, "app"));
}

/** Evaluates other modules at their first use, so that start-up loads only what the first screen needs. */
async function getTransformOptions() {
  const blockList = Object.fromEntries(
    listEagerFiles().map((file) => [file, true]),
  );
  return {
    transform: {
      experimentalImportSupport: true,
      inlineRequires: { blockList },
    },
  };
}

module.exports = { getTransformOptions };
