import type { Credentials } from "@/types/sensor/password.types";

export const EMPTY_CREDENTIALS: Required<Credentials> = {
  password: "",
  shouldRemember: false,
};
