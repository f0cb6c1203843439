export const models = {
  model: {
    readingEncrypted:
      "{{model}} sendet seine Messwerte verschlüsselt. Dewline kann sie daher nicht anzeigen.",
    logNotPublic:
      "Dewline kann von diesem Modell ({{model}}) nichts herunterladen. Es speichert vielleicht einen Verlauf, doch wie man ihn ausliest, ist nicht veröffentlicht. Eine CSV-Datei aus der App des Herstellers lässt sich unter „Gespeicherte Daten“ importieren.",
    logEncrypted:
      "Dieser Sensor ({{model}}) speichert einen Verlauf, doch seine Firmware verschlüsselt ihn. Nur die App des Herstellers kann ihn herunterladen. Exportieren Sie dort eine CSV-Datei und importieren Sie sie unter „Gespeicherte Daten“.",
    serviceMissing:
      "Dieser Sensor ({{model}}) bietet keinen Verlauf an, den Dewline lesen kann. Die App des Herstellers zeigt vielleicht einen.",
  },
};
