export const settings = {
  settings: {
    title: "Settings",
    display: "Display",
    displayUnit: "Display unit",
    theme: "Theme",
    themes: { system: "Automatic", light: "Light", dark: "Dark" },
    language: "Language",
    systemLanguage: "Same as phone",
    passwords: "Passwords",
    rememberedCount_one:
      "{{count, grouped}} password is remembered on this phone.",
    rememberedCount_other:
      "{{count, grouped}} passwords are remembered on this phone.",
    forgetAll: "Forget all passwords",
    forgetTitle: "Forget all passwords?",
    forgetMessage: "You will have to type each one again.",
    forgetConfirm: "Forget",
    forgotten: "Passwords forgotten",
    about: "About",
    version: "Version",
    shareDiagnostics: "Share diagnostics",
    diagnosticsHint:
      "Recent errors and Bluetooth activity, with sensor IDs and no passwords",
    privacy: "Privacy",
    privacyPromise:
      "Dewline has no account, collects nothing and makes no network calls. Your data leaves this phone only when you share a file.",
  },
};
