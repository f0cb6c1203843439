export const settings = {
  settings: {
    title: "Ajustes",
    display: "Pantalla",
    displayUnit: "Unidad mostrada",
    theme: "Tema",
    themes: { system: "Automático", light: "Claro", dark: "Oscuro" },
    language: "Idioma",
    systemLanguage: "El del teléfono",
    passwords: "Contraseñas",
    rememberedCount_one:
      "Este teléfono recuerda {{count, grouped}} contraseña.",
    rememberedCount_other:
      "Este teléfono recuerda {{count, grouped}} contraseñas.",
    forgetAll: "Olvidar todas las contraseñas",
    forgetTitle: "¿Olvidar todas las contraseñas?",
    forgetMessage: "Tendrá que volver a escribir cada una.",
    forgetConfirm: "Olvidar",
    forgotten: "Contraseñas olvidadas",
    about: "Acerca de",
    version: "Versión",
    shareDiagnostics: "Compartir diagnóstico",
    diagnosticsHint:
      "Errores y actividad Bluetooth recientes, con los ID de los sensores y sin contraseñas",
    privacy: "Privacidad",
    privacyPromise:
      "Dewline no tiene cuenta, no recopila nada y no usa la red. Sus datos solo salen de este teléfono cuando comparte un archivo.",
  },
};
