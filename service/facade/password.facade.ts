import type { AppCore } from "@/service/appCore";

/** A password itself never travels back to the user interface. */
export function createPasswordFacade({ passwords }: AppCore) {
  const { statuses, forgetPassword, forgetAllPasswords } = passwords;
  return { statuses, forgetPassword, forgetAllPasswords };
}
