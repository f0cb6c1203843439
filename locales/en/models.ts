export const models = {
  model: {
    readingEncrypted:
      "{{model}} encrypts the readings that it broadcasts, so Dewline cannot show them.",
    logNotPublic:
      "Dewline cannot download from this model ({{model}}). It may keep a log, but the way to read it is not public.",
    logEncrypted:
      "This sensor ({{model}}) keeps a log, but its firmware encrypts it. Only the maker's app can download it.",
    serviceMissing:
      "This sensor ({{model}}) offers no log that Dewline can read. The maker's app may show one.",
  },
};
