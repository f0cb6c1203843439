export const logFile = {
  logFile: {
    refusalAtLine: "Ligne {{line}}\u00a0: {{cause}}",
    refusal: {
      fileTooLarge:
        "Ce fichier dépasse la limite de 500 Mo. Exportez une période plus courte.",
      lineTooLong:
        "Cette ligne dépasse la limite de 64 ko. Exportez les données en CSV, avec un relevé par ligne.",
      workbook:
        "Ceci est un classeur ou une archive, pas un fichier texte. Exportez ou enregistrez les données en CSV.",
      pdf: "Ceci est un PDF. Exportez les données en CSV depuis le logiciel de l’enregistreur.",
      notText:
        "Ce fichier n’est pas du texte dans un encodage que Dewline sait lire. Exportez-le ou enregistrez-le en CSV (UTF-8).",
      noReadings:
        "Aucune ligne avec une date, une heure et une température n’a été trouvée. Exportez les relevés en CSV, avec des virgules, des points-virgules ou des tabulations entre les colonnes.",
      noHeader:
        "Les colonnes n’ont pas de nom. Ajoutez un en-tête au-dessus, par exemple Date et Température (°C).",
      noTemperature:
        "Cette ligne est lue comme l’en-tête, mais ne nomme aucune température mesurée. Points de rosée, seuils, minimums et maximums ne comptent pas. Placez un en-tête avec une colonne Température juste au-dessus des relevés.",
      unreadableTime:
        "La date et l’heure sont illisibles. Exportez-les ou enregistrez-les sous la forme 2026-10-25 14:30:00.",
      unreadableValue:
        "Les températures ne sont pas de simples nombres. Exportez-les ou enregistrez-les sous la forme 21,5.",
      impossibleValue:
        "Aucune des températures n’est possible. Vérifiez la sonde, l’unité et que l’en-tête correspond à ces lignes.",
      clockUnset:
        "Les relevés sont antérieurs à 2001, l’horloge de l’enregistreur n’était donc pas réglée. Corrigez les dates dans le fichier.",
      futureTime:
        "Les relevés sont datés dans le futur. Vérifiez l’ordre des dates, et l’horloge de l’enregistreur et du téléphone.",
      dateOrderMismatch:
        "Cette date ne suit pas l’ordre du jour, du mois et de l’année retenu pour le fichier. Choisissez un autre ordre ou écrivez toutes les dates de la même façon.",
      missingDayPeriod:
        "Les heures sont au format 12 heures, sans AM ni PM. Exportez-les au format 24 heures.",
      extraCells:
        "Des lignes ont plus de cellules que l’en-tête. Donnez un nom à chaque colonne. Si la virgule sert de séparateur et de signe décimal, exportez avec des points-virgules ou des points décimaux.",
      conflict:
        "De nombreuses lignes ont la même heure mais des températures différentes. Exportez un capteur à la fois, avec les secondes.",
      overlap:
        "De nombreuses lignes ne sont pas dans l’ordre chronologique. Triez le fichier par date ou exportez un capteur à la fois.",
      secondTable:
        "Un second tableau commence ici. Enregistrez chaque tableau dans son propre fichier.",
      setAside:
        "Ces relevés ont été mis de côté, car leurs heures ne sont pas fiables. Pour les transférer, restaurez plutôt une sauvegarde.",
      tooManyChannels:
        "Un fichier peut contenir au plus 200 capteurs et 500 colonnes. Exportez-en moins à la fois.",
    },
    skipped: {
      notData: "Texte ou résumé",
      noReading: "Pas de température",
      unreadableValue: "Température illisible",
      impossibleValue: "Température impossible ou code d’erreur",
      unreadableTime: "Date ou heure illisible",
      clockUnset: "Horloge de l’enregistreur non réglée",
      futureTime: "Date dans le futur",
      missingHour: "Dans l’heure sautée au changement d’heure",
      duplicate: "Répète une autre ligne",
      conflict: "Même heure qu’une autre ligne, température différente",
      overlap: "Dans une période couverte par des lignes précédentes",
      extraCells: "Plus de cellules que l’en-tête",
      truncated: "La dernière ligne semble tronquée",
    },
  },
};
