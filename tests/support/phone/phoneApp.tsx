import "react-native-gesture-handler/jestSetup";
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  within,
} from "@testing-library/react-native";
import { App } from "@/app/App";
import { RunningApp } from "@/app/RunningApp";
import { NativeDateInput } from "@/components/common/NativeDateInput";
import { createNodeServices } from "@/dev/node/nodeServices";
import { openNodeSqlite } from "@/dev/node/nodeSqlite";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { Simulation } from "@/dev/simulator/Simulation";
import {
  createInputFile,
  createMemoryFiles,
} from "@/tests/support/core/memoryFiles";
import { buildLog } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";
import { getCurrentTime } from "@/utils/time/timeSpan";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");

configure({ asyncUtilTimeout: 20_000 });
beforeEach(() => jest.useFakeTimers({ now: START_TIME * 1000 }));
afterEach(() => jest.restoreAllMocks());

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** The time passes without timers, as while the app is suspended. Then the screens' clock ticks. */
export function skipPhoneTime(durationSeconds) {
  jest.setSystemTime(Date.now() + durationSeconds * 1000);
  return advanceTimers(1000);
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function connectFreezer(password = TEST_PASSWORD) {
  await pressButton(/^Freezer A/);
  fireEvent.changeText(await screen.findByLabelText("Password"), password);
  await pressButton("Connect");
}

export async function downloadFreezer() {
  await connectFreezer();
  await pressButton("Download all");
  await screen.findByText("Download complete");
}

/** Starts in Settings, and resolves to the file's text. */
export async function createBackup(files) {
  await pressButton("Back up");
  await pressButton("Saved");
  return files.sharedFiles.at(-1).text;
}

/** Starts in Settings. */
export async function restoreBackup(files, text) {
  files.pickFile = async () => createInputFile(Buffer.from(text));
  await pressButton("Restore");
  const dialog = await screen.findByLabelText("Restore this backup?");
  await act(async () => fireEvent.press(within(dialog).getByText("Restore")));
  await screen.findByText(/^Restore (complete|stopped)$/);
}

/** Renders the app's native components over the simulator. `services` replace the stand-ins. */
export async function renderApp({
  sql = openNodeSqlite(),
  phone = {},
  services = {},
  freezer = {},
} = {}) {
  const simulation = new Simulation({
    phone,
    sensors: [
      {
        id: "first",
        name: "Freezer A",
        alarms: { tempHighC: -10 },
        log: buildLog(50, getCurrentTime()),
        ...freezer,
      },
      { id: "second", name: "Lab 2" },
    ],
  });
  const files = createMemoryFiles();
  const standIns = createNodeServices({ simulation, sql, files }).services;
  render(
    <App services={{ ...standIns, ...services }} DateInput={NativeDateInput} />,
  );
  await advanceTimers(100);
  await advanceTimers(1000);
  return { simulation, files };
}

/** The native header's Back button does not exist under Jest. */
export async function goBack() {
  const [topScreen] = screen.UNSAFE_root.findAll(
    ({ props }) => props.route && props.navigation?.isFocused(),
  );
  await act(async () => topScreen.props.navigation.goBack());
}

/** For a change that another screen or a background task would make. */
export function getFacade() {
  return screen.UNSAFE_getByType(RunningApp).props.facade;
}
