import { RUN_TARGETS } from "@/service/database/places/limitRun.queries";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { launchApp } from "@/tests/support/core/testApp";

registerVirtualTime();

test("an excursion's notes are searched for by time", async () => {
  const { sql } = await launchApp();
  const plan = await sql.queryRows(
    `EXPLAIN QUERY PLAN SELECT (SELECT json_group_array(DISTINCT entry_id) FROM ${RUN_TARGETS}) FROM limit_run AS run`,
  );
  expect(plan.map(({ detail }) => detail)).toContainEqual(
    expect.stringContaining("(place_id=? AND from_at>? AND from_at<?)"),
  );
});
