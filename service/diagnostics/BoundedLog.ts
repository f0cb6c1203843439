import type { LogStore } from "@/types/platform/system.types";

export const MAX_LOG_LENGTH = 100_000;
const MAX_ENTRY_LENGTH = 3000;
/** Trimming below the maximum spreads its cost over many entries. */
const TRIMMED_LENGTH = 80_000;
const SAVE_DELAY_MS = 2000;

/** Holds the newest entries of a text log, across launches. */
export class BoundedLog {
  private text = "";
  private saveTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly store: LogStore,
    private readonly name: string,
  ) {
    try {
      this.text = store.readLog(name);
    } catch {
      // An unreadable log must not prevent the launch. The next save replaces it.
    }
  }

  getText(): string {
    return this.text;
  }

  appendEntry(entry: string): void {
    this.text += `${new Date().toISOString()} ${entry.slice(0, MAX_ENTRY_LENGTH)}\n`;
    if (this.text.length > MAX_LOG_LENGTH) {
      const lineEnd = this.text.indexOf(
        "\n",
        this.text.length - TRIMMED_LENGTH,
      );
      this.text = this.text.slice(lineEnd + 1);
    }
    this.saveTimer ??= setTimeout(() => this.saveChanges(), SAVE_DELAY_MS);
  }

  saveChanges(): void {
    if (this.saveTimer === undefined) return;
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    try {
      this.store.writeLog(this.name, this.text);
    } catch {
      // On a full disk the log stays in memory. Logging this failure would schedule another save.
    }
  }
}
