import type { AppCore } from "@/service/appCore";

/** Has no query: a password never travels back to the user interface. */
export function createPasswordFacade({ passwords }: AppCore) {
  const { forgetPassword, forgetAllPasswords } = passwords;
  return { forgetPassword, forgetAllPasswords };
}
