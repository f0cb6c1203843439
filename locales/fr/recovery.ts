export const recovery = {
  recovery: {
    title: "Récupération",
    progress: "Progression",
    upgrading: {
      title: "Mise à jour de vos données",
      message: "Cela n’arrive qu’une fois. Gardez Dewline ouvert.",
    },
    salvaging: {
      title: "Récupération de vos données",
      message:
        "Les données de ce téléphone sont endommagées. Dewline copie tout ce qui est lisible dans un nouveau fichier.",
    },
    damagedTitle: "Vos données sont endommagées",
    damagedMessage:
      "Dewline peut copier tout ce qui est lisible dans un nouveau fichier. Cela arrête un téléchargement ou une tournée et ferme les formulaires ouverts.",
    start: "Récupérer les données",
    all: {
      title: "Aucune perte constatée",
      message:
        "Le fichier endommagé a pu être lu en entier, avec {{records}}. Faites une sauvegarde maintenant.",
    },
    part: {
      title: "Certaines données sont illisibles",
      message:
        "Dewline a récupéré {{records}}. Restaurez une sauvegarde pour compléter ce qui manque.",
    },
    nothing: {
      title: "Rien n’a pu être lu",
      message:
        "Dewline a démarré à vide. Restaurez une sauvegarde, puis téléchargez de nouveau vos capteurs.",
    },
    lost_one: "{{name}} : il manque {{count, grouped}} relevé",
    lost_other: "{{name}} : il manque {{count, grouped}} relevés",
    fileKept:
      "Le fichier endommagé reste sur ce téléphone jusqu’à ce que vous le supprimiez dans les Réglages.",
    unread: {
      records:
        "Des relevés peuvent manquer. Téléchargez de nouveau pour obtenir ceux que les capteurs ont encore.",
      sensors:
        "Des informations sur certains capteurs manquent. Vérifiez leurs noms dans les données enregistrées.",
      logbook:
        "Des seuils, des notes ou des emplace\u00adments manquent, et des résultats ont pu changer. Vérifiez-les avant de partager un rapport.",
      settings: "Les réglages ou la dernière tournée manquent.",
    },
  },
  review: {
    notice:
      "Des entrées du journal ont pu être perdues quand la base de données a été endommagée. La période antérieure reste donc incomplète.\nRestaurez la dernière sauvegarde de ce téléphone. Saisissez les seuils et changements de capteur qui manquent encore, puis confirmez le journal.",
    action: "Confirmer le journal",
    title: "Ce journal est-il complet ?",
    message:
      "Ne confirmez que si ses seuils, changements de capteur et périodes hors service concordent avec vos documents. Les rapports citeront toujours la récupération.",
    confirm: "Confirmer",
    entry: "Journal confirmé comme complet",
    recoveredOn: "Après la récupération du {{date}}",
  },
  damagedFile: {
    title: "Fichier endommagé",
    hint: "Dewline a conservé le fichier endommagé lors de la récupération. Il peut contenir des relevés et des notes que vous avez supprimés depuis.",
    keepsCopy:
      "Le fichier endommagé conservé après une récupération peut encore en contenir une copie. Vous pouvez le supprimer dans les Réglages.",
    delete: "Supprimer le fichier endommagé",
    confirmTitle: "Supprimer le fichier endommagé ?",
    confirmMessage:
      "Vos données récupérées restent. Ce qui n’a pas pu être récupéré est définitivement perdu, sauf si une sauvegarde le contient.",
    deleted: "Fichier endommagé supprimé",
  },
};
