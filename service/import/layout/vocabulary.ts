// These patterns match whole words of a name from `normalizeName`. A "." stands for an accented
// letter, which is U+FFFD when the file has a legacy encoding.

function compileWords(...alternatives: string[]): RegExp {
  return new RegExp(`(?:^| )(?:${alternatives.join("|")})(?= |$)`);
}

/** Returns lower-case words without accents. Numbers and "%" are words of their own. */
export function normalizeName(name: string): string {
  return name
    .replace(/[º˚]|\ufffd(?=[CFK]\b)/gi, " ")
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/([a-z]{2})([A-Z])/g, "$1 $2")
    .toLowerCase()
    .replace(/\d+|%/g, " $& ")
    .replace(/[^a-z\d%\u00df-\u1fff\u3040-\ud7ff\ufffd]+/g, " ")
    .trim();
}

export const TEMPERATURE_WORDS = compileWords(
  "t|te?mp[cf]?|\\S*temp.rat\\S*|(air|in|out)temp|dry bulb",
  "teplota|lampotila|homerseklet|температура|\\S*[温溫]度\\S*",
);

export const HUMIDITY_WORDS = compileWords(
  "rh|r h|hum|humi|h?umid\\S*|\\S*humidity|humedad|\\S*feucht\\S*",
  "% (rf|r f|hr|ur|rv)|(rf|r f|hr|ur|rv|h) %|\\S*vochtigheid|\\S*fu[kg]tighe[td]",
  "vlhkost|wilgotnosc|\\S*kosteus|влажность|\\S*[湿濕]度\\S*",
);

/** Marks a column that has the word or the unit of a reading, but is something else. */
export const NON_READING_WORDS = compileWords(
  // Dew point
  "dew|dew ?p\\S*|dpt?|td|tdew|frost ?point|taupunkt\\S*|ros.e|roc.o|rugiada|orvalho",
  "dauwpunt|dagg?punkt|kastepiste|rosny|rosy|росы|\\S*露点\\S*",
  // Other derived quantities
  "\\S*index|.ndice|humidex|feels?|feelslike|apparent|gef.hlt\\S*|ressentie?|sensaci.n|percepita",
  "wind ?chill|wet ?bulb|feuchtkugel\\S*|humide|h.medo|wbgt|globe|abs|absolu\\S*|assoluta",
  "абсолютная|\\S*(绝对|絶対|体感)\\S*|specific|ratio|g (m|kg)|vpd|mkt|kinetic",
  // Extremes and spread
  "t?m[i\\ufffd]n(im\\S*|temp\\S*)?|t?m[a\\ufffd]x(im\\S*|temp\\S*)?|(?<!ultra )low|lowest|high|highest|lo|hi",
  "(h.chst|tiefst)\\S*|delta|diff\\S*|std\\S*|deviation|change|rate|trend",
  // Limits and settings
  "\\S*alarm\\S*|alert\\S*|l.mit\\S*|threshold|set|setpoint|target|soll\\S*|\\S*grenz\\S*",
  "seuil|consigne|umbral|consigna|offset|calibration|correction|units?|status|flag",
  // The device itself
  "batt\\S*|bater.a|cpu|colou?r|voltage|rssi|lux|hpa|ppm",
);

export const AVERAGE_WORDS = compileWords(
  "avg|average|mean|mittel\\S*|moyenne|media|promedio",
);

export const UNIT_WORDS = compileWords(
  "(deg|o)?[cfk]|deg|degrees?|grad|celsius|centigrade|fahrenheit|kelvin",
  "цельси\\S*|фаренгеит\\S*|кельвин\\S*|%|pct|percent|rel|relativ\\S*",
);

export const TIME_WORDS = compileWords(
  "date\\S*|time\\S*|epoch|unix\\S*|datum|\\S*zeit\\S*|heure|horodatage|fecha|hora|tiempo|дата|время",
);

export const EPOCH_WORDS = compileWords("utc|epoch|unix\\S*|time ?stamp|ts");

export const DURATION_WORDS = compileWords(
  "elapsed|duration|interval\\S*|uptime|dauer|dur.e|duraci.n",
);

export const UTC_WORDS = compileWords("utc|gmt");

export const ZONE_WORDS = compileWords(
  "time ?zone|tz|(utc|gmt) offset|zeitzone|fuseau|zona horaria",
);

export const UNIT_COLUMN_NAME = /^(units?|uom|einheit|unit.|unidad)$/;

export const VALUE_COLUMN_NAME = /^(value|reading|(mess)?wert|valeur|valor)$/;

const DEVICE_WORDS = [
  "device|sensor|logger|probe|transmitter|node|station|channel|entity|tag|asset|equipment",
  "location|place|site|room|area|zone|fridge|freezer|name|label|id|mac|address|serial|s n|sn|number|no",
  "(ger.te?|sensor|f.hler|serien|device)(name|nummer|id)?|messstelle|standort|ort|raum|kanal|nr",
  "appareil|capteur|sonde|lieu|emplacement|nom|dispositivo|sonda|lugar|ubicaci.n|nombre|n.mero|s.rie|d[eu]l?",
].join("|");

/** The whole name must consist of these words, so that "Sensor status" does not split a log. */
export const DEVICE_COLUMN_NAME = new RegExp(
  `^(?:(?:${DEVICE_WORDS})(?: |$)){1,4}$`,
);

/** Marks a column that describes a row's condition. */
export const STATUS_WORDS = compileWords(
  "status|state|flags?|\\S*alarm\\S*|alert\\S*|events?|type|mode|quality|conditions?|weather|wind|direction",
  "door|motion|batt\\S*|signal|units?|comments?|notes?|remarks?|mark(ed|er)?",
  "zustand|ereignis|typ|t.r|kommentar|bemerkung|.tat|statut|commentaire|estado|tipo|comentario",
);

export const STATUS_VALUE =
  /^(|ok|normal|good|alarm|alert|warning|error|high|low|on|off|open|closed?|yes|no|true|false|nan?|n a|null|none)$/;

export const CALENDAR_WORDS = compileWords(
  "year|month|week|(week)?day|hour|minute|seconds?|jahr|monat|woche(ntag)?|stunde|jour|mois|dia|mes",
);
