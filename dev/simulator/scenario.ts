// The format is documented in docs/simulator.md.
import * as v from "valibot";

export const TEST_PASSWORD = "coldchain";

const hexSchema = v.pipe(
  v.string(),
  v.regex(/^([0-9a-f]{2})*$/i, "Expected an even number of hex digits"),
);
const nullableNumberSchema = v.nullable(v.number());
const limitSchema = v.nullish(v.number(), null);
const frameIndexesSchema = v.optional(v.array(v.number()), () => []);

const logRowSchema = v.tupleWithRest(
  [v.number(), nullableNumberSchema, nullableNumberSchema],
  v.number(),
);
const powerLossSchema = v.picklist([
  "clockRestarts",
  "clockStops",
  "logErased",
]);

const faultsSchema = v.object({
  dropFrames: frameIndexesSchema,
  repeatFrames: frameIndexesSchema,
  reorderFrames: frameIndexesSchema,
  truncateFrames: frameIndexesSchema,
  powerOffAfterRecords: v.optional(v.number()),
  silenceAfterRecords: v.optional(v.number()),
  failedConnectCount: v.optional(v.number(), 0),
  ignoredAuthCount: v.optional(v.number(), 0),
  ignoredWriteCount: v.optional(v.number(), 0),
  announcedCount: v.optional(v.number()),
});

const sensorKeysSchema = v.object({
  id: v.string(),
  family: v.optional(
    v.picklist([
      "reference",
      "kbeacon",
      "pvvx",
      "ruuvi",
      "govee",
      "thermopro",
      "switchbot",
      "sensirion",
      "xiaomi",
      "thermobeacon",
      "bluemaestro",
    ]),
    "reference",
  ),
  model: v.optional(v.string()),
  name: v.optional(v.string()),
  password: v.optional(v.string(), TEST_PASSWORD),
  address: v.optional(v.pipe(v.string(), v.mac48())),
  serialNumber: v.optional(v.string()),
  firmware: v.optional(v.string()),
  isPowered: v.optional(v.boolean(), true),
  isBusy: v.optional(v.boolean(), false),
  rssi: v.optional(v.number(), -60),
  rssiNoiseDb: v.optional(v.number(), 0),
  advertIntervalMs: v.optional(v.number(), 1000),
  temperatureC: v.optional(nullableNumberSchema),
  humidity: v.optional(nullableNumberSchema),
  batteryPct: v.optional(v.number(), 87),
  alarms: v.nullish(
    v.object({
      tempLowC: limitSchema,
      tempHighC: limitSchema,
      humLow: limitSchema,
      humHigh: limitSchema,
    }),
    {},
  ),
  log: v.optional(v.array(logRowSchema), () => []),
  logCapacity: v.optional(v.number(), Infinity),
  fullLog: v.optional(v.picklist(["slides", "wraps", "stops"]), "slides"),
  logIntervalS: v.optional(v.pipe(v.number(), v.minValue(1))),
  clockOffsetS: v.optional(v.number(), 0),
  clockDriftPpm: v.optional(v.number(), 0),
  powerLoss: v.optional(powerLossSchema),
  faults: v.optional(faultsSchema, {}),
  replay: v.optional(v.array(hexSchema)),
  advertFormat: v.optional(v.picklist(["custom", "bthome"]), "custom"),
  isEncrypted: v.optional(v.boolean(), false),
  refusesPartialPage: v.optional(v.boolean(), false),
  pinEntrySeconds: v.optional(v.number(), 0),
  maxTriggerCount: v.optional(v.number(), 5),
});

/** The app checks every other family's newest record against its live reading. */
const CONFIRMED_FAMILIES = ["reference", "kbeacon", "pvvx", "ruuvi"];

function addDefaultReading(sensor: v.InferOutput<typeof sensorKeysSchema>) {
  const newestRow = CONFIRMED_FAMILIES.includes(sensor.family)
    ? undefined
    : sensor.log.at(-1);
  const {
    temperatureC = newestRow?.[1] ?? 23.15,
    humidity = newestRow?.[2] ?? 46.2,
  } = sensor;
  return { ...sensor, temperatureC, humidity };
}

const sensorSchema = v.pipe(sensorKeysSchema, v.transform(addDefaultReading));

const advertSchema = v.object({
  id: v.string(),
  rssi: v.optional(v.number(), -70),
  isConnectable: v.optional(v.boolean(), true),
  localName: v.nullish(v.string(), null),
  manufacturerData: v.nullish(hexSchema, null),
  scanResponseManufacturerData: v.nullish(hexSchema, null),
  serviceData: v.nullish(v.record(v.string(), hexSchema), {}),
  serviceUUIDs: v.nullish(v.array(v.string()), []),
});

const phoneSchema = v.object({
  platform: v.optional(v.picklist(["android", "ios"]), "android"),
  permission: v.optional(v.picklist(["granted", "denied"]), "granted"),
  bluetooth: v.optional(v.picklist(["on", "off"]), "on"),
  location: v.optional(v.picklist(["on", "off"]), "on"),
  mtu: v.optional(v.pipe(v.number(), v.minValue(23), v.maxValue(517))),
  bytesPerSecond: v.optional(v.pipe(v.number(), v.minValue(1)), 60_000),
  connectDelayMs: v.optional(v.number(), 150),
});

const scenarioSchema = v.object({
  phone: v.optional(phoneSchema, {}),
  phoneClockOffsetS: v.optional(v.number(), 0),
  sensors: v.optional(v.array(sensorSchema), []),
  adverts: v.optional(v.array(advertSchema), []),
});

export type ScenarioInput = v.InferInput<typeof scenarioSchema>;
export type Scenario = v.InferOutput<typeof scenarioSchema>;
export type PowerLossEffect = v.InferOutput<typeof powerLossSchema>;
export type SensorInput = v.InferInput<typeof sensorSchema>;
export type PhoneSpec = v.InferOutput<typeof phoneSchema>;
export type SensorSpec = v.InferOutput<typeof sensorSchema>;
export type AdvertSpec = v.InferOutput<typeof advertSchema>;
/** Sensor time, °C and %. In a log of ranges these are the lowest, and the highest °C and % may follow. */
export type LogRow = SensorSpec["log"][number];

/** Applies defaults. Throws an error that names each invalid key. */
export function parseScenario(input: unknown): Scenario {
  const result = v.safeParse(scenarioSchema, input, { abortEarly: true });
  if (!result.success) throw new Error(v.summarize(result.issues));
  return result.output;
}
