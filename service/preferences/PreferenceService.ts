import { DEFAULT_PREFERENCES } from "@/constants/preferences";
import { readSetting, writeSetting } from "@/service/database/setting.queries";
import type { Preferences } from "@/types/common/preferences.types";
import type { Database } from "@/types/platform/database.types";
import { createObservable } from "@/utils/async/observable";

/** Stores only the preferences that were set. The others take their defaults. */
export class PreferenceService {
  readonly current = createObservable(DEFAULT_PREFERENCES);

  constructor(private readonly database: Database) {}

  async loadPreferences(): Promise<void> {
    const stored = await this.database.runRead((sql) =>
      readSetting(sql, "preferences"),
    );
    this.current.setValue({ ...DEFAULT_PREFERENCES, ...stored });
  }

  updatePreferences(changes: Partial<Preferences>): Promise<void> {
    return this.transformPreferences((stored) => ({ ...stored, ...changes }));
  }

  async transformPreferences(
    transform: (stored: Partial<Preferences>) => Partial<Preferences>,
  ): Promise<void> {
    const updated = await this.database.runTransaction(async (sql) => {
      const transformed = transform(
        (await readSetting(sql, "preferences")) ?? {},
      );
      await writeSetting(sql, "preferences", transformed);
      return transformed;
    });
    this.current.setValue({ ...DEFAULT_PREFERENCES, ...updated });
  }
}
