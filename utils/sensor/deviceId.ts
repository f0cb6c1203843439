const MAC_ADDRESS_PATTERN = /^([0-9A-F]{2}:){5}[0-9A-F]{2}$/i;

export function isMacAddress(id: string): boolean {
  return MAC_ADDRESS_PATTERN.test(id);
}

/** Gives each probe of a multi-probe device its own id. */
export function appendChannel(id: string, channel: number | undefined): string {
  return channel === undefined ? id : `${id}#${channel}`;
}

/** Returns the key under which a serial number identifies a sensor. */
export function buildSerialKey(familyId: string, serialNumber: string): string {
  return `${familyId}:${serialNumber}`;
}
