import type { LogbookEntry } from "@/types/place/logbook.types";
import type {
  EntryText,
  LogbookTextContext,
} from "@/types/place/logbookText.types";
import type { Relocation } from "@/types/place/place.types";

export function describeSensor(
  sensorId: number,
  { t, sensors }: LogbookTextContext,
): string {
  const sensor = sensors.find(({ id }) => id === sensorId);
  return sensor
    ? `${sensor.name} (${sensor.deviceId})`
    : t("logbook.move.unknownSensor");
}

/** A report must not name another customer's place. */
function describeDeparture(
  { sensorId, destinationId }: Relocation,
  context: LogbookTextContext,
): string {
  const { t, place, places } = context;
  const sensor = describeSensor(sensorId, context);
  const destination = places.find(({ id }) => id === destinationId);
  return destination?.site === place.site && !destination.isStandby
    ? t("logbook.move.departureTo", { sensor, place: destination.name })
    : t("logbook.move.departure", { sensor });
}

/** One move can touch three places, so it is described as `context.place` saw it. */
export function describeMoveEntry(
  entry: LogbookEntry<"move" | "removal">,
  relocations: Relocation[],
  context: LogbookTextContext,
): EntryText {
  const { t, formatter, place } = context;
  const arrival = relocations.find(
    ({ destinationId }) => destinationId === place.id,
  );
  const departure = relocations.find(({ originId }) => originId === place.id);
  const isRemoval = entry.type === "removal";
  const details: string[] = [
    t("logbook.from", { time: formatter.formatDateTime(entry.from) }),
  ];

  if (!arrival && !departure) {
    const sensor = describeSensor(entry.sensorId, context);
    details.push(
      t(`logbook.move.${isRemoval ? "notHere" : "alreadyHere"}`, { sensor }),
    );
    return {
      title: t(`logbook.move.${isRemoval ? "takenOut" : "putIn"}`),
      details,
    };
  }
  if (arrival)
    details.push(
      t("logbook.move.arrival", {
        sensor: describeSensor(arrival.sensorId, context),
      }),
    );
  if (departure) details.push(describeDeparture(departure, context));
  if (arrival && departure)
    return { title: t("logbook.move.replaced"), details };
  return {
    title: t(`logbook.move.${arrival ? "putIn" : "takenOut"}`),
    details,
  };
}
