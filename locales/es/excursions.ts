export const excursions = {
  excursions: {
    title: "Desviaciones ({{total, grouped}})",
    none: "Ninguna lectura de este periodo rebasa un límite.",
    noLimits: "Defina límites en Alarmas para detectar desviaciones.",
    above: "Por encima de {{limit}}",
    below: "Por debajo de {{limit}}",
    open: "En curso",
    since: "Desde el {{time}}",
    facts: "{{duration}} · pico {{peak}}",
    select: "Seleccionar: {{excursion}}",
    noNote: "Sin nota",
    unnoted_one: "{{count, grouped}} desviación sin nota",
    unnoted_other: "{{count, grouped}} desvia\u00adciones sin nota",
  },
  notes: {
    add: "Añadir nota",
    addToSelected: "Anotar la selección ({{total, grouped}})",
    addToUnnoted: "Anotar las que faltan ({{total, grouped}})",
    title_one: "Nota para {{count, grouped}} desviación",
    title_other: "Nota para {{count, grouped}} desviaciones",
    message:
      "Una nota forma parte del expediente. Para corregirla, añada otra.",
    text: "Medida tomada",
    initials: "Iniciales",
    saved: "Nota guardada",
  },
};
