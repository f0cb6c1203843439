import type { GattClient } from "@/types/bluetooth/gatt.types";
import type { ConnectOptions } from "@/types/bluetooth/link.types";
import { convertBleError } from "./bleErrors";
import type { GattLink } from "./openGattLink";

/** To the layers above, the link stays connected across `reconnect`, unless that fails. */
export async function openReconnectableLink(
  openLink: () => Promise<GattLink>,
  { signal, onLinkLost }: ConnectOptions,
) {
  let link = await openLink();
  return {
    gatt: link.gatt,
    closeLink: () => link.closeLink(),
    async reconnect(): Promise<GattClient> {
      await link.closeLink();
      try {
        link = await openLink();
        return link.gatt;
      } catch (error) {
        if (!signal.aborted) onLinkLost(convertBleError(error));
        throw error;
      }
    },
  };
}
