import { screen } from "@testing-library/react-native";
import { openNodeSqlite } from "@/dev/node/nodeSqlite";
import {
  advanceTimers,
  connectFreezer,
  pressButton,
  renderApp,
} from "@/tests/support/phone/phoneApp";

describe("when Export cannot count the records", () => {
  let querySpy;
  beforeEach(async () => {
    const sql = openNodeSqlite();
    querySpy = jest.spyOn(sql, "queryRows");
    await renderApp({ sql });
    await connectFreezer();
    await pressButton("Download all");
    await screen.findByText("Download complete");
    await advanceTimers(1000);
    querySpy.mockRejectedValueOnce(new Error("Injected query error"));
    await pressButton("Export");
    await screen.findByText("The records could not be counted");
  });

  test("it stops saying Loading", () => {
    expect(screen.queryByText("Loading")).toBeNull();
  });

  test("Retry counts them", async () => {
    await pressButton("Retry");
    expect(await screen.findByText("50 records")).toBeOnTheScreen();
  });
});
