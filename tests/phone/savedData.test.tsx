import { once } from "node:events";
import { screen } from "@testing-library/react-native";
import * as logImporter from "@/service/import/importLogFile";
import { createInputFile } from "@/tests/support/core/memoryFiles";
import {
  advanceTimers,
  goBack,
  pressButton,
  renderApp,
} from "@/tests/support/phone/phoneApp";

const LOG_TEXT = [
  "Device,Time,Temperature (°C)",
  "Cellar,2027-01-01T10:00:00Z,4.5",
  "Cellar,2027-01-01T10:10:00Z,4.6",
  "Fridge,2027-01-01T10:00:00Z,5.5",
  "Fridge,2027-01-01T10:10:00Z,5.6",
].join("\n");

beforeEach(async () => {
  const { files } = await renderApp();
  files.pickFile = async () => ({
    ...createInputFile(Buffer.from(LOG_TEXT)),
    name: "export.csv",
  });
  await pressButton("Saved Data");
  await pressButton("Import a file");
  await pressButton("Choose a file");
});

test("Back ends a selection and stays in Saved Data", async () => {
  await pressButton("Import");
  await screen.findByText("Import finished");
  await goBack();
  await pressButton("Select several");

  await goBack();

  expect(screen.queryByText("Select several")).toBeOnTheScreen();
});

test("a double tap on Cancel does not start the import again", async () => {
  const { importLogFile } = logImporter;
  jest
    .spyOn(logImporter, "importLogFile")
    .mockImplementation(async (storage, request, control) => {
      await once(control.signal, "abort");
      return importLogFile(storage, request, control);
    });
  await pressButton("Import");

  await pressButton("Cancel");
  await advanceTimers(200);

  expect(screen.getByRole("button", { name: "Import" })).toBeDisabled();
});
