export const excursions = {
  excursions: {
    title: "Desviaciones ({{total, grouped}})",
    above: "Por encima de {{limit}}",
    below: "Por debajo de {{limit}}",
    open: "Sin fin registrado",
    since: "Desde el {{time}}",
    facts: "{{duration}} · pico {{peak}}",
    select: "Seleccionar: {{excursion}}",
    noNote: "Sin nota",
    uncounted: "Desvia\u00adciones aún sin contar",
    unnoted_one: "{{count, grouped}} desviación sin nota",
    unnoted_other: "{{count, grouped}} desvia\u00adciones sin nota",
    count_one: "{{count, grouped}} desviación más allá de un límite.",
    count_other: "{{count, grouped}} desvia\u00adciones más allá de un límite.",
    screenTitle: "Desviaciones",
    preview: "Estas son las más largas.",
    showAll: "Ver todas las desvia\u00adciones",
    refreshing: "Calculando las desviaciones y el resultado",
    summedFacts:
      "{{duration}} en {{total, grouped}} rebases breves · pico {{peak}}",
    filter: {
      label: "Mostrar",
      unnoted: "Sin nota",
      all: "Todas",
    },
    order: {
      label: "Orden",
      longest: "Más larga",
      farthest: "Peor pico",
      newest: "Más reciente",
    },
    none: {
      title: "No se han hallado desviaciones",
      message:
        "Bajo el gráfico se indica si todo el periodo se midió y se evaluó.",
    },
    allNoted: {
      title: "Cada desviación tiene una nota",
      message: "Las notas están en la bitácora y en el informe.",
    },
  },
  notes: {
    add: "Añadir nota",
    addToSelected: "Anotar la selección ({{total, grouped}})",
    addToUnnoted: "Anotar las que faltan ({{total, grouped}})",
    title_one: "Nota para {{count, grouped}} desviación",
    title_other: "Nota para {{count, grouped}} desviaciones",
    text: "Medida tomada",
    initials: "Iniciales",
    saved: "Nota guardada",
    periodTitle: "Nota para este periodo",
    longestAndFarthest: "La más larga, con el peor pico",
    saving: "Guardando la nota",
    message:
      "Una nota no se puede editar. Para corregirla, anúlela en la bitácora de la ubicación.",
  },
};
