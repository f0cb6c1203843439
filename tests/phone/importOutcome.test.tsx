import { screen } from "@testing-library/react-native";
import Toast from "react-native-toast-message";
import * as logImporter from "@/service/import/importLogFile";
import { createInputFile } from "@/tests/support/core/memoryFiles";
import {
  goBack,
  pressButton,
  pressControl,
  renderApp,
} from "@/tests/support/phone/phoneApp";

const IMPORT_DELAY_MS = 2000;
const LOG_TEXT = [
  "timestamp_iso,device_name,device_id,temperature_C,humidity_pct,battery_pct",
  "2026-01-01T10:00:00Z,Cellar,A1,4.50,,",
  "2026-01-01T10:10:00Z,Cellar,A1,4.60,,",
  "2026-01-01T10:00:00Z,Fridge,B2,5.50,,",
  "2026-01-01T10:10:00Z,Fridge,B2,5.60,,",
].join("\n");

async function startImport() {
  await pressButton("Import a file");
  await pressButton("Choose a file");
  await pressButton("Import");
}

/** Ends in Saved Data. */
async function launchWithImport(name) {
  const { files } = await renderApp();
  files.pickFile = async () => ({
    ...createInputFile(Buffer.from(LOG_TEXT)),
    name,
  });
  await pressButton("Saved Data");
  await startImport();
  await screen.findByText("Import finished");
  await goBack();
}

test("the toast of an import that added nothing is no success", async () => {
  await launchWithImport("Depot.csv");
  const showToast = jest.spyOn(Toast, "show");
  const { importLogFile } = logImporter;
  jest
    .spyOn(logImporter, "importLogFile")
    .mockImplementation(async (...args) => {
      await new Promise((resolve) => setTimeout(resolve, IMPORT_DELAY_MS));
      return importLogFile(...args);
    });

  await startImport();
  await goBack();
  await screen.findByText(/^Nothing new in this file/);

  expect(showToast.mock.calls).toMatchObject([[{ type: "error" }]]);
});

test.each([
  ["Depot.unverified.csv", 2],
  ["Depot.csv", 0],
])(
  "Compare marks the places filled from %s %i times",
  async (fileName, expectedCount) => {
    await launchWithImport(fileName);
    await pressButton("Select several");
    await pressControl("checkbox", /^Cellar/);
    await pressControl("checkbox", /^Fridge/);

    await pressButton("Compare");
    await screen.findByText("Warmest");

    expect(screen.queryAllByText(/Imported from a Dewline CSV/)).toHaveLength(
      expectedCount,
    );
  },
);
