const { getDefaultConfig } = require("expo/metro-config");
const { resolveRequest } = require("./config/metroResolver");
const { getTransformOptions } = require("./config/metroTransform");

const config = getDefaultConfig(__dirname);
config.resolver.resolveRequest = resolveRequest;
config.transformer.getTransformOptions = getTransformOptions;

module.exports = config;
