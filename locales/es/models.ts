export const models = {
  model: {
    readingEncrypted:
      "{{model}} cifra las lecturas que emite, así que Dewline no puede mostrarlas.",
    logNotPublic:
      "Dewline no puede descargar datos de este modelo ({{model}}). Puede que guarde un historial, pero la forma de leerlo no es pública. Puede importar en Datos guardados un CSV de la aplicación del fabricante.",
    logEncrypted:
      "Este sensor ({{model}}) guarda un historial, pero su firmware lo cifra. Solo la aplicación del fabricante puede descargarlo. Exporte allí un CSV e impórtelo en Datos guardados.",
    serviceMissing:
      "Este sensor ({{model}}) no ofrece un historial que Dewline pueda leer. Puede que la aplicación del fabricante muestre uno.",
  },
};
