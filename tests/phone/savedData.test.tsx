import { once } from "node:events";
import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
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

describe("in Select several", () => {
  beforeEach(async () => {
    await pressButton("Import");
    await screen.findByText("Import finished");
    await goBack();
    await pressButton("Select several");
  });

  test("the header's Back leaves Saved Data", async () => {
    await goBack();

    expect(
      screen.getByRole("button", { name: "Saved Data" }),
    ).toBeOnTheScreen();
  });

  if (Platform.OS === "android")
    test("the system's Back only ends the selection", async () => {
      await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

      expect(screen.getByText("Select several")).toBeOnTheScreen();
    });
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
