export interface Credentials {
  /** When empty or absent, the password that the phone already has is used. */
  password?: string;
  shouldRemember?: boolean;
}
