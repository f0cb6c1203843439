export const models = {
  model: {
    readingEncrypted:
      "{{model}} encrypts the readings that it broadcasts, so Dewline cannot show them.",
    logNotPublic:
      "Dewline cannot download from this model ({{model}}). It may keep a log, but the way to read it is not public. A CSV from the maker's app can be imported in Saved Data.",
    logEncrypted:
      "This sensor ({{model}}) keeps a log, but its firmware encrypts it. Only the maker's app can download it. Export a CSV there, and import it in Saved Data.",
    serviceMissing:
      "This sensor ({{model}}) offers no log that Dewline can read. The maker's app may show one.",
  },
};
