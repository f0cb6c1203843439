export interface Credentials {
  /** When empty or absent, the password that the phone already has is used. */
  password?: string;
  shouldRemember?: boolean;
}

/** Until the user disconnects or leaves Details; until the app closes; or in the secure store. */
export type PasswordLifetime = "session" | "launch" | "remembered";

/** What the user interface may know about a password that the phone has. */
export interface PasswordStatus {
  lifetime: PasswordLifetime;
  /** True while the phone has several passwords and no login has shown which one is valid. */
  isUnconfirmed: boolean;
}
