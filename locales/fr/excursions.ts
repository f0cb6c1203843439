export const excursions = {
  excursions: {
    title: "Excursions ({{total, grouped}})",
    above: "Au-dessus de {{limit}}",
    below: "En dessous de {{limit}}",
    open: "Fin non relevée",
    since: "Depuis le {{time}}",
    facts: "{{duration}} · pic {{peak}}",
    select: "Sélectionner : {{excursion}}",
    noNote: "Sans note",
    uncounted: "Excursions pas encore comptées",
    unnoted_one: "{{count, grouped}} excursion sans note",
    unnoted_other: "{{count, grouped}} excursions sans note",
    count_one: "{{count, grouped}} excursion au-delà d’un seuil.",
    count_other: "{{count, grouped}} excursions au-delà d’un seuil.",
    screenTitle: "Excursions",
    preview: "Voici les plus longues.",
    showAll: "Voir toutes les excursions",
    refreshing: "Calcul des excursions et du résultat",
    summedFacts:
      "{{duration}} en {{total, grouped}} dépas\u00adsements brefs · pic {{peak}}",
    filter: {
      label: "Afficher",
      unnoted: "Sans note",
      all: "Toutes",
    },
    order: {
      label: "Ordre",
      longest: "Plus longue",
      farthest: "Pire pic",
      newest: "Plus récente",
    },
    none: {
      title: "Aucune excursion trouvée",
      message:
        "Le résultat sous le graphique indique si toute la période a été mesurée et évaluée.",
    },
    allNoted: {
      title: "Chaque excursion a une note",
      message: "Les notes figurent dans le journal et dans le rapport.",
    },
  },
  notes: {
    add: "Ajouter une note",
    addToSelected: "Annoter la sélection ({{total, grouped}})",
    addToUnnoted: "Annoter celles sans note ({{total, grouped}})",
    title_one: "Note pour {{count, grouped}} excursion",
    title_other: "Note pour {{count, grouped}} excursions",
    text: "Action menée",
    initials: "Initiales",
    saved: "Note enregistrée",
    periodTitle: "Note pour cette période",
    longestAndFarthest: "La plus longue, avec le pire pic",
    saving: "Enregis\u00adtrement de la note",
    message:
      "Une note ne se modifie pas. Pour la corriger, invalidez-la dans le journal de l’emplacement.",
  },
};
