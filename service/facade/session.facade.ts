import type { AppCore } from "@/service/appCore";
import { exposeReadOnly } from "@/utils/async/observable";

export function createSessionFacade({ session, connections }: AppCore) {
  return {
    ...session,
    state: exposeReadOnly(connections.state),
  };
}
