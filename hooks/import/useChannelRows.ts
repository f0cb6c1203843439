import { useMemo, useState } from "react";
import { useAppSelector } from "@/store/appStore";
import { selectPlaces } from "@/store/placeSelectors";
import type {
  ImportDestination,
  ImportPreview,
} from "@/types/import/import.types";
import type { LogChannel } from "@/types/import/logFile.types";
import type { PlaceId } from "@/types/place/place.types";
import {
  suggestDestination,
  suggestPlaceName,
} from "@/utils/place/importDestinations";

export interface ChannelRow {
  channel: LogChannel;
  /** Null when the channel is left out, and undefined until the user has chosen. */
  destination: ImportDestination | null | undefined;
  suggestedName: string;
}

/** Pairs each channel with its destination. The user's choices outlast a change of options or of the file. */
export function useChannelRows(
  fileName: string,
  preview: ImportPreview | null,
  originId: PlaceId | undefined,
) {
  const places = useAppSelector(selectPlaces);
  const origin = places.find(({ id }) => id === originId);
  const [choices, setChoices] = useState<
    Record<string, ImportDestination | null>
  >({});
  const rows = useMemo((): ChannelRow[] => {
    if (!preview) return [];
    const context = { fileName, preview, places, origin };
    return preview.channels.map((channel) => ({
      channel,
      destination:
        channel.id in choices
          ? choices[channel.id]
          : suggestDestination(channel, context),
      suggestedName: suggestPlaceName(channel, context),
    }));
  }, [fileName, preview, places, origin, choices]);

  return {
    rows,
    originSite: origin?.site,
    hasChoices: Object.keys(choices).length > 0,
    chooseDestination: (
      channelId: string,
      destination: ImportDestination | null,
    ) => setChoices({ ...choices, [channelId]: destination }),
  };
}
