export const fileImport = {
  fileImport: {
    title: "Importer un fichier",
    placeHint:
      "Combler les périodes sans relevés avec l’export d’un enregistreur",
    emptyTitle: "L’historique de tout enregistreur",
    emptyMessage:
      "Exportez les données en CSV depuis l’application ou le logiciel du fabricant, puis choisissez ce fichier. Un aperçu précède tout enregistrement.",
    chooseFile: "Choisir un fichier",
    chooseAnother: "Choisir un autre fichier",
    reading: "Lecture du fichier…",
    refused: "Ce fichier ne peut pas être importé",
    questionsTitle: "Ce que le fichier ne dit pas",
    choicesTitle: "Lecture du fichier",
    unit: "Unité dans le fichier",
    dateOrder: "Ordre de la date",
    order: {
      dmy: "Jour d’abord",
      mdy: "Mois d’abord",
      ymd: "Année d’abord",
    },
    firstRow: "Première ligne : {{text}}",
    timeZone: "Fuseau horaire du fichier",
    phoneZone: "Celui du téléphone",
    otherZone: "Autre…",
    zoneField: "Fuseau ou décalage",
    zoneHint:
      "Un fuseau comme Europe/Paris suit l’heure d’été. Un décalage comme UTC+1 ne la suit pas.",
    unknownZone: "Fuseau inconnu. Écrivez-le comme Europe/Paris ou UTC+1.",
    statedByRows: {
      unit: "Chaque ligne indique son unité.",
      dateOrder: "Les dates sont des nombres, sans ordre de jour et de mois.",
      timeZone: "Chaque ligne indique son fuseau horaire.",
    },
    ignoredColumns: "Colonnes non lues : {{names}}",
    deviceColumn: "La colonne « {{name}} » distingue-t-elle des capteurs ?",
    columnValues: "Parmi ses valeurs : {{values}}",
    severalSensors: "Oui, plusieurs",
    oneSensor: "Non, un seul",
    preview: "Aperçu",
    provisional: "Provisoire",
    columnWithHumidity: "Colonne « {{name}} », avec humidité",
    columnWithoutHumidity: "Colonne « {{name}} », sans humidité",
    chart: "Graphique des températures du fichier",
    rows: "Lignes",
    lowest: "Minimum",
    highest: "Maximum",
    skipped_one: "{{count, grouped}} ligne est ignorée",
    skipped_other: "{{count, grouped}} lignes sont ignorées",
    skippedCause_one: "{{cause}} : ligne {{lines}}",
    skippedCause_other: "{{cause}} ({{count, grouped}}) : lignes {{lines}}",
    invalidHumidity_one:
      "{{count, grouped}} ligne a une humidité non valide. Seule sa tempéra\u00adture est lue.",
    invalidHumidity_other:
      "{{count, grouped}} lignes ont une humidité non valide. Seule leur tempéra\u00adture est lue.",
    destination: "Importer dans",
    newPlace: "Nouvel emplace\u00adment : {{name}}",
    choosePlace: "Choisir un emplace\u00adment",
    leftOut: "Ne pas importer",
    nameTaken:
      "Un emplacement porte déjà ce nom. Choisissez-le dans la liste ou changez de nom.",
    answerFirst: "Répondez d’abord aux questions.",
    choosePlaceFirst: "Choisissez d’abord la destination.",
    start: "Importer",
    importing: "Import en cours…",
    runningTitle: "Un fichier est en cours d’import",
    runningMessage:
      "Vous pouvez quitter cet écran. Laissez Dewline ouvert jusqu’à la fin de l’import.",
    notImported: "Rien n’a été importé.",
    imported: "Import terminé",
    nothingNew: "Rien de nouveau dans ce fichier",
    replaceHint:
      "Rien n’a changé. Pour remplacer un import précédent, invalidez-le d’abord dans le journal.",
    added_one: "{{count, grouped}} relevé ajouté",
    added_other: "{{count, grouped}} relevés ajoutés",
    covered_one:
      "{{count, grouped}} ligne n’est pas utilisée, car cet emplacement a déjà des relevés à ce moment.",
    covered_other:
      "{{count, grouped}} lignes ne sont pas utilisées, car cet emplacement a déjà des relevés sur cette période.",
    noLimits:
      "Cet emplacement n’a pas encore de seuils : son rapport ne donne aucune évaluation.",
    importAnother: "Importer un autre fichier",
  },
};
