import { act, screen } from "@testing-library/react-native";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import {
  accessPlace,
  buildRows,
  hoursAgo,
} from "@/tests/support/core/placeFixtures";
import {
  getFacade,
  pressButton,
  renderApp,
} from "@/tests/support/phone/phoneApp";

test("Delete tells a withdrawn import from the same file's second import", async () => {
  const { files } = await renderApp();
  const app = { files, facade: getFacade() };
  const lines = buildLogLines(buildRows(hoursAgo(2), hoursAgo(1)));
  await act(async () => {
    const [{ placeId }] = await importFile(app, lines, [{ name: "Cellar" }]);
    await accessPlace(app, placeId).withdrawEntry({ type: "import" });
    await importFile(app, lines, [placeId]);
  });
  await pressButton("Saved Data");

  await pressButton(/^Delete.*Cellar/);

  const [first, second] = await screen.findAllByRole("checkbox");
  expect(first).toHaveTextContent(/13 records\sWithdrawn$/);
  expect(second).toHaveTextContent(/13 records$/);
});
