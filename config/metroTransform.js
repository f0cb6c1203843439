/** Evaluates each module at its first use, so that start-up loads only what the first screen needs. */
async function getTransformOptions() {
  return {
    transform: { experimentalImportSupport: true, inlineRequires: true },
  };
}

module.exports = { getTransformOptions };
