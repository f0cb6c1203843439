// Where `Buffer` exists, the library assumes that `TextDecoder` is Node's, but Expo's reads only UTF-8.
// A phone has no `Buffer`, so the library is loaded without one.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
jest.requireActual("@exodus/bytes/encoding-lite.js");
globalThis.Buffer = Buffer;
