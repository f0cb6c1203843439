// JSON keys as in KKM's KBCfgPackage. The `conn` key is never sent: it can lock phones out.
import * as v from "valibot";
import { DEFAULT_INTERVALS_MS } from "@/constants/bluetooth";
import type { SettingsChannel } from "@/types/sensor/family.types";
import { decodeUtf8, encodeUtf8 } from "@/utils/binary/bytes";
import type { SendMessage } from "./transport";
import { buildTriggerUpdates, decodeLimits, triggerSchema } from "./triggers";

const PARAMETER_GROUPS = { generalAndSlots: 3, triggers: 4 };
const SENSOR_SLOT_TYPE = 1;
const TX_POWERS_DBM = [-40, -20, -16, -12, -8, -4, 0, 4, 8];

const slotSchema = v.object({
  slot: v.number(),
  type: v.number(),
  advPrd: v.optional(v.number(), 1000),
  txPwr: v.optional(v.number(), 0),
});

const generalSchema = v.object({
  name: v.optional(v.string()),
  ver: v.optional(v.string()),
  minPwr: v.optional(v.number(), -20),
  maxPwr: v.optional(v.number(), 4),
  maxPrd: v.optional(v.number(), 20_000),
  maxTg: v.optional(v.number(), 5),
  advObj: v.array(slotSchema),
});

const triggersSchema = v.object({
  trObj: v.optional(v.array(triggerSchema), []),
});

function readParameters<Output>(
  sendMessage: SendMessage,
  group: number,
  schema: v.GenericSchema<unknown, Output>,
) {
  return sendMessage({
    format: "json",
    payload: encodeUtf8(JSON.stringify({ msg: "getPara", type: group })),
    parseResponse(response) {
      const result = v.safeParse(
        v.pipe(v.string(), v.parseJson(), schema),
        decodeUtf8(response),
      );
      return result.success ? result.output : undefined;
    },
  });
}

export async function readGeneralParameters(sendMessage: SendMessage) {
  const general = await readParameters(
    sendMessage,
    PARAMETER_GROUPS.generalAndSlots,
    generalSchema,
  );
  return {
    ...general,
    sensorSlot: general.advObj.find((slot) => slot.type === SENSOR_SLOT_TYPE),
  };
}

async function readTriggers(sendMessage: SendMessage) {
  return (
    await readParameters(sendMessage, PARAMETER_GROUPS.triggers, triggersSchema)
  ).trObj;
}

export function createSettingsChannel(
  sendMessage: SendMessage,
  writeParameters: (parameters: object) => Promise<void>,
): SettingsChannel {
  return {
    async readConfig() {
      const { name, sensorSlot, minPwr, maxPwr, maxPrd } =
        await readGeneralParameters(sendMessage);
      return {
        name,
        alarms: {
          ...decodeLimits(await readTriggers(sendMessage)),
          lowBatteryEnabled: false,
        },
        radio: sensorSlot && {
          intervalMs: sensorSlot.advPrd,
          txPowerDbm: sensorSlot.txPwr,
        },
        radioOptions: {
          intervalsMs: DEFAULT_INTERVALS_MS.filter(
            (intervalMs) => intervalMs <= maxPrd,
          ),
          txPowersDbm: TX_POWERS_DBM.filter(
            (dbm) => dbm >= minPwr && dbm <= maxPwr,
          ),
        },
      };
    },
    async writeSettings({ name, alarms, radio }) {
      if (name) await writeParameters({ name });
      if (!alarms && !radio) return;
      const { sensorSlot, maxTg } = await readGeneralParameters(sendMessage);
      if (radio && sensorSlot) {
        await writeParameters({
          advObj: [
            {
              ...sensorSlot,
              advPrd: radio.intervalMs,
              txPwr: radio.txPowerDbm,
            },
          ],
        });
      }
      if (alarms) {
        const trObj = buildTriggerUpdates(
          await readTriggers(sendMessage),
          alarms,
          maxTg,
          sensorSlot?.slot ?? 0,
        );
        if (trObj.length > 0) await writeParameters({ trObj });
      }
    },
  };
}
