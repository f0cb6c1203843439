import { findColumnUnits } from "@/service/import/layout/unitHints";
import {
  AVERAGE_WORDS,
  CALENDAR_WORDS,
  CURRENT_WORDS,
  DERIVED_WORDS,
  DEVICE_COLUMN_NAME,
  DURATION_WORDS,
  EPOCH_WORDS,
  HUMIDITY_WORDS,
  MAXIMUM_WORDS,
  MINIMUM_WORDS,
  NON_DEVICE_NUMBER_WORDS,
  NON_READING_WORDS,
  normalizeWords,
  PROBE_WORDS,
  STATUS_WORDS,
  TEMPERATURE_WORDS,
  TIME_WORDS,
  TRANSFER_WORDS,
  UNIT_COLUMN_WORDS,
  UNIT_WORDS,
  UTC_WORDS,
  ZONE_WORDS,
} from "@/service/import/layout/vocabulary";

/** Takes names that are separated by commas or line breaks. */
const splitNames = (text) => text.split(/[,\n]/).map((name) => name.trim());

describe.each([
  [
    "a temperature",
    TEMPERATURE_WORDS,
    `T, Ta, Ti, Tair, Tamb, Temp, Tmp, TEMPC, tempf, Temperature, Lufttemperatur
     Température, airtemp, intemp, outtemp, Dry bulb, Teplota, Lämpötila
     Hőmérséklet, Sıcaklık, 온도, Температура, 室内温度, 溫度`,
    "Time, Attempt, Template, Tank",
  ],
  [
    "a humidity",
    HUMIDITY_WORDS,
    `RH, RHi, R.H., Hygrométrie, Hum, Humi, Humidité, Umidità, outhumidity, Humedad
     Luftfeuchtigkeit, %rF, %RV, %HR, %UR, r.F. (%), RV %, H (%), Luchtvochtigheid
     Vocht, Luftfuktighet, Fugtighed, Fukt, Vlhkost, Wilgotność, Ilmankosteus
     Páratartalom, Nem, 습도, Влажность, 相对湿度, 濕度`,
    "RF, HR, Human, Rhine",
  ],
  [
    "a derived quantity",
    DERIVED_WORDS,
    `Dew point, Dewpoint, dewtemp, DP, DPT, Tdp, D.P., TP, Td, °Ftd, Tdew, Frostpoint
     Taupunkt, Rosée, Rocío, Rugiada, Orvalho, Dauwpunt, Daggpunkt, Dugpunkt
     Kastepiste, Harmatpont, Çiy, Çiğ, 이슬점, Rosný bod, Punkt rosy, Точка росы, 露点
     Heatindex, Índice, Humidex, Feels like, feelslike, Apparent, Gefühlte
     Ressentie, Sensación, Percepita, Gevoelstemperatuur, Windchill, Wetbulb, WB, Twb
     Feuchtkugel, Bulbe humide, Bulbo húmedo, WBGT, Globe, Abs, Absolute, Assoluta
     Абсолютная, 绝对湿度, 絶対湿度, 体感温度, Specific, Mixing ratio, g/m³, g/kg
     VPD, MKT, Mean kinetic`,
    "TP357, Dewar, Operation, Absorber",
  ],
  [
    "no reading",
    NON_READING_WORDS,
    `Min, Tmin, Minimum, mintemp, Max, Tmax, Máximo, maxtemp, Massima, Low, High, Lo, Hi
     Lowest, Highest, Höchstwert, Tiefstwert, Differenz, Delta, Diff, StdDev
     Deviation, Change, Rate, Trend, Voralarm, Alert, Limit, Límite, Threshold
     Temp mini, Temp maxi (°C), settemp, Setting, SP, Desired, Nominal
     Set, Setpoint, Target, Sollwert, Obergrenze, Seuil, Consigne, Umbral, Consigna
     Soglia, Impostata, Offset, Calibration, Correction, Temp unit, Units, Status, Flag
     Battery, Batería, CPU, PTemp, Colour, Color, Voltage, RSSI, Lux, hPa, ppm`,
    "Ultra-low freezer, High res, 10 min avg, 5 min mean, Unit 1, Closet, Mint, Temp mini fridge",
  ],
  [
    "an average",
    AVERAGE_WORDS,
    `Avg, Avrg, Tavg, Average, Mean, Tmean, Mittelwert, Durchschnitt, Moy, Moyenne
     Media, Promedio, Gemiddelde`,
    "Median, Meaning",
  ],
  [
    "a plain reading",
    CURRENT_WORDS,
    "Current, Actual, Aktuelle, Actuelle",
    "Currency",
  ],
  [
    "a minimum",
    MINIMUM_WORDS,
    "Min, Tmin, Mini, Minimum, Mínimo, mintemp, Lo, Low, Lowest, Tiefstwert",
    "Minute, Lower",
  ],
  [
    "a maximum",
    MAXIMUM_WORDS,
    "Max, Tmax, Maxi, Maximum, Máximo, maxtemp, Massima, Hi, High, Highest, Höchstwert",
    "Maxwell, Higher",
  ],
  [
    "a unit",
    UNIT_WORDS,
    `C, F, K, degC, oF, deg, Degree, Degrees, Grad, Celsius, Centigrade, Fahrenheit, Kelvin
     Цельсия, Фаренгейт, Кельвин, %, pct, Percent, rel, Relative`,
    "Cellar, Fridge",
  ],
  [
    "a time",
    TIME_WORDS,
    `Date, Datetime, Time, Timestamp, Epoch, Unixtime, Datum, Uhrzeit, Zeitstempel, Heure
     Horodatage, Fecha, Hora, Tiempo, Дата, Время, Tijdstip, Ora, Orario, Tid, Aika, Czas
     Tarih, 时间, 時間, 日時`,
    "Update, Storage",
  ],
  [
    "a time of transfer",
    TRANSFER_WORDS,
    "Received, Sent, Uploaded, Download, Exported, Imported, Synced, Empfangen, Reçu, Recibido",
    "Measured, Present",
  ],
  [
    "a Unix time in UTC",
    EPOCH_WORDS,
    "UTC, Epoch, Unixtime, Timestamp, Time stamp, ts",
    "Time, Local",
  ],
  [
    "a duration",
    DURATION_WORDS,
    "Elapsed, Duration, Intervall, Uptime, Dauer, Durée, Duración",
    "Time",
  ],
  ["UTC", UTC_WORDS, "Time (UTC), Time (GMT)", "Outcome"],
  [
    "a zone",
    ZONE_WORDS,
    "Time zone, Timezone, TZ, utc_offset, GMT offset, Zeitzone, Fuseau horaire, Zona horaria",
    "Zone, Offset",
  ],
  [
    "a column of units",
    UNIT_COLUMN_WORDS,
    "Unit, Units, Unité, UoM, Maßeinheit, Unidad, Unidade, Eenheid",
    "United",
  ],
  [
    "a device",
    DEVICE_COLUMN_NAME,
    `Device, Sensor, Logger, Probe, Transmitter, Node, Station, Channel, Entity, Tag, Asset
     Equipment, Location, Place, Site, Room, Area, Zone, Fridge, Freezer, Name, Label, ID
     MAC address, Serial number, S/N, SN, No, Gerät, Gerätename, Fühlernummer
     Seriennummer, sensorid, devicename, Messstelle, Standort, Ort, Raum, Kanal, Nr
     Appareil, Capteur, Sonde, Lieu, Emplacement, Nom du capteur, Dispositivo, Sonda
     Lugar, Ubicación, Nombre del sensor, Numéro de série`,
    "Sensor status, Door sensor, Notes",
  ],
  [
    "a probe",
    PROBE_WORDS,
    "Temperatursensor, Fühler, Datalogger, Probe, Device, Capteur, Sonde, Sonda",
    "Room",
  ],
  [
    "a status",
    STATUS_WORDS,
    `Status, State, Flag, Flags, Voralarm, Alerts, Event, Events, Type, Mode, Quality
     Condition, Conditions, Weather, Wind, Direction, Door, Motion, Count, Counter, Battery
     Signal, Comment, Comments, Note, Notes, Remark, Remarks, Mark, Marked, Marker, Checked
     Initials, Zustand, Ereignis, Typ, Tür, Kommentar, Bemerkung, État, Statut
     Commentaire, Estado, Tipo, Comentario, Comentarios, Action, Actions
     Bemerkungen, Maßnahme, Massnahmen, Remarque, Observación, Observaciones, Notas`,
    "Cabinet, Outdoor, Market",
  ],
  [
    "a number that is no device's",
    NON_DEVICE_NUMBER_WORDS,
    `Page, Seite, Página, Pressure, Luftdruck, Pression, Presión, mbar, CO2, VOC, TVOC
     PM10, AQI, Light, Vbat, mV, V, Volt, Volts, Spannung, Напряжение, Давление
     Acceleration, Beschleunigung, Ускорение, Speed, Altitude, %, Bat, Akku, Accu, Pile
     Power, Energy, Barometer, Moisture, Lat, Latitude, Lon, Longitude`,
    "Van, Batch",
  ],
  [
    "a part of a date",
    CALENDAR_WORDS,
    `Year, Month, Week, Day, Weekday, Hour, Minute, Second, Seconds, Jahr, Monat, Woche
     Wochentag, Stunde, Jour, Mois, Día, Mes`,
    "Dairy, Secondary",
  ],
])("the words for %s", (_meaning, pattern, names, otherNames) => {
  const isMatch = (name) => pattern.test(normalizeWords(name));

  test("leave out none of its names", () => {
    expect(splitNames(names).filter((name) => !isMatch(name))).toEqual([]);
  });

  test("match no similar name", () => {
    expect(splitNames(otherNames).filter(isMatch)).toEqual([]);
  });
});

test.each([
  [
    ["C"],
    `Celsius, Centigrade, по Цельсию, ° C, ℃, ˚C, *C, deg.C, Degrees C, Grad C, Unit: C
           (C), [ C ], (oC), (?C), temp_C, T/C, TempC, T C, C`,
  ],
  [
    ["F"],
    "Fahrenheit, по Фаренгейту, deg_F, Units=F, Einheit: F, Unité: F, Unidad: F, Room (C) °F",
  ],
  [["K"], "Kelvin, Кельвин, [K]"],
  [[], "Room C, Unit: Cellar, Temp Fridge, Shelf"],
])("the units %j are stated by each of their spellings", (units, names) => {
  for (const name of splitNames(names))
    expect({ name, units: findColumnUnits([name]) }).toEqual({ name, units });
});
