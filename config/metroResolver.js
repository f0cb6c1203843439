/**
 * @exodus/bytes imports this file by the package's name. Metro applies the package's `browser` or `react-native`
 * field first, and then warns that `exports` lacks the result. A relative path gives the same file without a warning.
 */
function resolveRequest(context, moduleName, platform) {
  const specifier =
    moduleName === "@exodus/bytes/utf16.js" ? "../utf16.js" : moduleName;
  return context.resolveRequest(context, specifier, platform);
}

module.exports = { resolveRequest };
