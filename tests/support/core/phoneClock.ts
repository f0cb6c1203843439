import { skipTime } from "@/tests/support/virtualTime";

/** Puts `Date` ahead of the true time by `offsetS`; 0 makes it right again. Sensors are not affected. */
export function setPhoneClockOffset({ world }, offsetS) {
  skipTime(offsetS - world.phoneClockOffsetS);
  world.phoneClockOffsetS = offsetS;
}
