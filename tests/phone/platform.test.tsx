import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import {
  Appearance,
  DeviceEventEmitter,
  FlatList,
  KeyboardAvoidingView,
  Modal,
  Platform,
} from "react-native";
import { openNodeSqlite } from "@/dev/node/nodeSqlite";
import { fileService } from "@/service/platform/files.service";
import { systemService } from "@/service/platform/system.service";
import { buildLog } from "@/tests/support/logs";
import {
  advanceTimers,
  connectFreezer,
  pressButton,
  pressControl,
  renderApp,
} from "@/tests/support/phone/phoneApp";
import { getCurrentTime } from "@/utils/time/timeSpan";

jest.mock(
  "expo-file-system",
  () =>
    jest.requireActual("@/tests/support/phone/fakeFileSystem").fakeFileSystem,
);
// Both platforms resolve alike whether the user shares or cancels.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function getHeaders() {
  return screen.UNSAFE_getAllByType("RNSScreenStackHeaderConfig");
}

test("the header is the native one, in Inter", async () => {
  await renderApp();
  expect(getHeaders()[0].props).toMatchObject({
    title: "Dewline",
    hidden: false,
    titleFontFamily: "Inter_600SemiBold",
  });
});

test("a screen is padded by exactly the keyboard's height", async () => {
  const [windowHeight, headerHeight, keyboardHeight] = [800, 90, 300];
  await renderApp();
  fireEvent(getHeaders()[0], "headerHeightChange", {
    nativeEvent: { headerHeight },
  });
  const page = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType("View");
  await act(async () => {
    await page.props.onLayout({
      persist: () => undefined,
      nativeEvent: { layout: { y: 0, height: windowHeight - headerHeight } },
    });
    DeviceEventEmitter.emit(
      Platform.select({ ios: "keyboardWillShow", android: "keyboardDidShow" }),
      {
        endCoordinates: { screenY: windowHeight - keyboardHeight },
      },
    );
  });
  expect(page).toHaveStyle({ paddingBottom: keyboardHeight });
});

test("a second tap on a screen that is being covered opens nothing", async () => {
  await renderApp();
  const buttons = ["Settings", "Round"].map((name) =>
    screen.getByRole("button", { name }),
  );
  await act(async () => buttons.forEach((button) => fireEvent.press(button)));
  expect(getHeaders().map(({ props }) => props.title)).toEqual([
    "Dewline",
    "Settings",
  ]);
});

test("a row's dialog stands outside the list, whose rows Android detaches", async () => {
  await renderApp();
  await pressButton("Round");
  await pressButton("Add sensors");
  await pressControl("checkbox", /^Freezer A/);
  await pressButton("Add");
  await pressButton(/^Remove Freezer A/);
  const listedDialogs = screen
    .UNSAFE_getAllByType(FlatList)
    .flatMap((list) => within(list).UNSAFE_queryAllByType(Modal));
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  expect(listedDialogs).toHaveLength(0);
});

test("the system's dialogs follow the chosen theme", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await renderApp({ services: { system: systemService } });
  await pressButton("Settings");
  await pressControl("radio", "Dark");
  await advanceTimers(100);
  expect(setColorScheme.mock.calls).toEqual([["unspecified"], ["dark"]]);
});

test("a backup whose share sheet is cancelled does not count", async () => {
  await renderApp({ services: { files: fileService } });
  await pressButton("Settings");
  await pressButton("Back up");
  await pressButton("Not saved");
  Paths.cache.delete();
  expect(shareAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByText("Never")).toBeOnTheScreen();
});

test("the permission notice names Android only on Android", async () => {
  await renderApp({ phone: { platform: Platform.OS, permission: "denied" } });
  const { children } = screen.getByText(/^Allow Bluetooth/).props;
  expect(children.includes("Android")).toBe(Platform.OS === "android");
});

test("Settings shares the diagnostics of a failed login", async () => {
  const { files } = await renderApp();
  await connectFreezer("incorrect");
  await screen.findByText("Wrong password");
  fireEvent(getHeaders()[1], "dismissed", { nativeEvent: { dismissCount: 1 } });
  await pressButton("Settings");
  await pressButton("Share diagnostics");
  await advanceTimers(100);
  expect(files.sharedFiles[0].text).toMatch(
    /code=wrongPassword.*> connect first/s,
  );
});

test("Android's Back does not offer to discard a dialog whose write is waiting", async () => {
  await renderApp({
    phone: { bytesPerSecond: 1000 },
    freezer: { family: "kbeacon", log: buildLog(5000, getCurrentTime()) },
  });
  await connectFreezer();
  await pressButton("Download all");
  await pressButton(/^Change password/);
  for (const label of ["New password", "Type it again"])
    await act(async () =>
      fireEvent.changeText(screen.getByLabelText(label), "new-password"),
    );
  await pressButton("Change");
  await screen.findByRole("button", { name: "Do not send" });
  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  expect(screen.queryByRole("button", { name: "Discard" })).toBeNull();
});

describe("damage that is met after the start", () => {
  beforeEach(async () => {
    const sql = { ...openNodeSqlite(), close: async () => undefined };
    await renderApp({ sql });
    await pressButton("Settings");
    jest
      .spyOn(sql, "runStatement")
      .mockRejectedValueOnce(new Error("database disk image is malformed"));
    await pressControl("radio", "Dark");
    await pressButton("Recover data");
    await screen.findByText("No loss was found");
  });

  test("leads to recovery and Restore", () => {
    expect(screen.getByRole("button", { name: "Restore" })).toBeOnTheScreen();
  });

  test("leaves a file that Forget this sensor warns of", async () => {
    await pressButton("Done");
    await connectFreezer();
    await pressButton("Forget this sensor");
    await screen.findByText(/^All that this phone stores/);
    expect(screen.getByText(/may still hold a copy/)).toBeOnTheScreen();
  });

  test("leaves a file that Settings can delete", async () => {
    for (const name of ["Done", "Settings", "Delete damaged file", "Delete"])
      await pressButton(name);
    expect(screen.queryByText("Damaged file")).toBeNull();
  });
});
