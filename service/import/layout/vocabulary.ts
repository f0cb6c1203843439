// These patterns match whole words of a name from `normalizeWords`. A "." stands for an accented
// letter, which is U+FFFD when the file has a legacy encoding.

function compileWords(...alternatives: string[]): RegExp {
  const pattern = alternatives.join("|").normalize("NFKD");
  return new RegExp(`(?:^| )(?:${pattern})(?= |$)`);
}

/** Returns lower-case words without accents. Numbers and "%" are words of their own. */
export function normalizeWords(name: string): string {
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
  "t[ai]?|t(air|amb)|te?mp[cf]?|\\S*temp.rat\\S*|(air|in|out)temp|dry bulb",
  "teplota|lampotila|homerseklet|s.cakl.k|온도|температура|\\S*[温溫]度\\S*",
);

export const HUMIDITY_WORDS = compileWords(
  "rhi?|r h|hygrom\\S*|hum|humi|h?umid\\S*|\\S*humidity|humedad|\\S*feucht\\S*",
  "% (r ?[fv]|[hu] ?r)|(r ?[fv]|[hu] ?r|h) %|\\S*vocht(igheid)?|\\S*fu[kg]t(ighe[td])?",
  "vlhkost|wilgotnosc|\\S*kosteus|paratartalom|nem|습도|влажность|\\S*[湿濕]度\\S*",
);

const DERIVED_QUANTITIES = [
  // Dew point
  "dew|dew(p|temp)\\S*|t?dpt?|d p|tp(?! \\d\\d)|[cf]?td|tdew|frost ?point|taupunkt\\S*|ros.e|roc.o|rugiada|orvalho",
  "dauwpunt\\S*|d[au]gg?punkt\\S*|kastepiste\\S*|harmatpont|ci[gy]|이슬점|rosny|rosy|росы|\\S*露点\\S*",
  // Other derived quantities
  "\\S*index|.ndice|humidex|feels?|feelslike|apparent|gef.hlt\\S*|ressentie?|sensaci.n|percepita",
  "gevoel\\S*|wind ?chill|wet ?bulb|t?wb|feuchtkugel\\S*|humide|h.medo|wbgt|globe|abs|absolu\\S*|assoluta",
  "абсолютная|\\S*(绝对|絶対|体感)\\S*|specific|ratio|g (m|kg)|vpd|mkt|kinetic",
];

export const DERIVED_WORDS = compileWords(...DERIVED_QUANTITIES);

/** Marks a column that has the word or the unit of a reading, but is something else. */
export const NON_READING_WORDS = compileWords(
  ...DERIVED_QUANTITIES,
  // Extremes and spread
  "t?m[i\\ufffd]n(im\\S*|temp\\S*)?(?! (avg|average|mean))|t?m[a\\ufffd]x(im\\S*|temp\\S*)?|massim[ao]",
  "temp\\S* (mini|maxi)(?= [cf]$|$)",
  "((?<!ultra )low|high|lo|hi)(?! res)|lowest|highest|tm[nx]",
  "\\S*(h.chst|tiefst|differenz)\\S*|delta|diff\\S*|std\\S*|deviation|change|rate|trend",
  // Limits and settings
  "\\S*alarm\\S*|alert\\S*|l.mit\\S*|threshold|set|set(p|temp|ting)\\S*|sp|desired|nominal|target|\\S*soll\\S*|\\S*grenz\\S*",
  "seuil|consigne|umbral|consigna|soglia|impostata|offset|calibration|correction|units?$|status|flag",
  // The device itself
  "batt\\S*|bater.a|cpu|ptemp|colou?r|voltage|rssi|lux|hpa|ppm",
);

export const AVERAGE_WORDS = compileWords(
  "t?avr?g|average|t?mean|mittel\\S*|durchschnitt\\S*|moy(enne)?|media|promedio|gemiddeld\\S*",
);

export const CURRENT_WORDS = compileWords(
  "current|actual|aktuell\\S*|actuelle",
);

export const MINIMUM_WORDS = compileWords(
  "t?m[i\\ufffd]n(i|im\\S*|temp\\S*)?|lo|low(est)?|tiefst\\S*",
);

export const MAXIMUM_WORDS = compileWords(
  "t?m[a\\ufffd]x(i|im\\S*|temp\\S*)?|massim[ao]|hi|high(est)?|h.chst\\S*",
);

export const UNIT_WORDS = compileWords(
  "(deg|o)?[cfk]|deg|degrees?|grad|celsius|centigrade|fahrenheit|kelvin",
  "цельси\\S*|фаренгеит\\S*|кельвин\\S*|%|pct|percent|rel|relativ\\S*",
);

export const TIME_WORDS = compileWords(
  "date\\S*|time\\S*|epoch|unix\\S*|datum|\\S*zeit\\S*|heure|horodatage|fecha|hora|tiempo|дата|время",
  "tijd\\S*|ora|orario|tid|aika|czas|tarih|时间|時間|日時",
);

export const CLOCK_COLUMN_NAME =
  /^(time|(uhr)?zeit|heure|h?ora|orario|tijd|tid|aika|klo?)$/;

/** Marks the time at which a reading was passed on, which is not when it was taken. */
export const TRANSFER_WORDS = compileWords(
  "received|sent|(upload|download|export|import|sync)\\S*|empfangen|re.u|recibido",
);

export const EPOCH_WORDS = compileWords("utc|epoch|unix\\S*|time ?stamp|ts");

export const DURATION_WORDS = compileWords(
  "elapsed|duration|interval\\S*|uptime|dauer|dur.e|duraci.n",
);

export const UTC_WORDS = compileWords("utc|gmt");

export const ZONE_WORDS = compileWords(
  "time ?zone|tz|(utc|gmt) offset|zeitzone|fuseau|zona horaria",
);

export const UNIT_COLUMN_WORDS = compileWords(
  "unit.?|uom|\\S*einheit|unidade?|eenheid",
);

export const VALUE_COLUMN_NAME =
  /^(ch \d+ )?(value|reading|data|state|(mess)?wert|valeur|valore?|waarde)( \d+)?$/;

/** A column that says what each row measures. */
export const QUANTITY_COLUMN_NAME =
  /^(entity id|field|metric|parameter|quantity|variable)$/;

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

/** As in "Temperature sensor". */
export const PROBE_WORDS = compileWords(
  "\\S*(sensor|f.hler|logger)|probe|device|capteur|sond[ae]",
);
/** As in "Temp probe ID". */
export const IDENTIFIER_SUFFIX = / (id|name|serial|number|no|nr)$/;

/** Marks a column that describes a row's condition. */
export const STATUS_WORDS = compileWords(
  "status|state|flags?|\\S*alarm\\S*|alert\\S*|events?|type|mode|quality|conditions?|weather|wind|direction",
  "door|motion|detect(ed|ion)?|count(er)?|batt\\S*|signal|comments?|notes?|remarks?|mark(ed|er)?|checked|initials|actions?",
  "messages?|annotations?|observations?|reasons?|errors?|result|excursions?|violations?|(in|of) range",
  "defrost|operator|signature|zustand|ereignis(se)?|typ|t.r|kommentare?|(be|an)merkung(en)?|notiz(en)?",
  "hinweise?|meldung(en)?|ma(ss|.)nahmen?|.tat|statut|commentaires?|remarques?|.v.nements?",
  "estado|tipo|comentarios?|eventos?|observaci.n(es)?|notas?|opmerking(en)?",
);

const PAGE_NAMES = "page|seite|p.gina";

export const PAGE_WORDS = compileWords(PAGE_NAMES);

/** Marks a column whose numbers can stay equal for many rows without numbering a device. */
export const NON_DEVICE_NUMBER_WORDS = compileWords(
  PAGE_NAMES,
  "pressure|\\S*druck|pression|presi.n|mbar|co 2|t?voc|pm \\d+|aqi|light|vbat|mv",
  "v|volts?|\\S*spannung|напряжение|давление|accel\\S*|beschleunigung|ускорение|speed|altitude",
  "%|bat|akku|accu|pile|power|energy|baro\\S*|moisture|lat(itude)?|lon(gitude)?",
);

export const STATUS_VALUE =
  /^(|ok|normal|good|alarm|alert|warning|error|high|low|on|off|open|closed?|pass|fail|y|n|yes|no|true|false|nan?|n a|null|none|logged)$/;

export const CALENDAR_WORDS = compileWords(
  "year|month|week|(week)?day|hour|minute|seconds?|jahr|monat|woche(ntag)?|stunde|jour|mois|dia|mes",
);
