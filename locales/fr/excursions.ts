export const excursions = {
  excursions: {
    title: "Excursions ({{total, grouped}})",
    none: "Aucune mesure de cette période ne franchit un seuil.",
    noLimits:
      "Définissez des seuils dans Alarmes pour détecter les excursions.",
    above: "Au-dessus de {{limit}}",
    below: "En dessous de {{limit}}",
    open: "En cours",
    since: "Depuis le {{time}}",
    facts: "{{duration}} · pic {{peak}}",
    select: "Sélectionner : {{excursion}}",
    noNote: "Sans note",
    unnoted_one: "{{count, grouped}} excursion sans note",
    unnoted_other: "{{count, grouped}} excursions sans note",
  },
  notes: {
    add: "Ajouter une note",
    addToSelected: "Annoter la sélection ({{total, grouped}})",
    addToUnnoted: "Annoter celles sans note ({{total, grouped}})",
    title_one: "Note pour {{count, grouped}} excursion",
    title_other: "Note pour {{count, grouped}} excursions",
    message:
      "Une note fait partie du dossier. Pour la corriger, ajoutez-en une autre.",
    text: "Action menée",
    initials: "Initiales",
    saved: "Note enregistrée",
  },
};
