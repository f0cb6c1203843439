import { valibotResolver } from "@hookform/resolvers/valibot";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { Platform } from "react-native";
import * as v from "valibot";
import { NativeDateInput } from "@/components/common/NativeDateInput";
import { FormDateField } from "@/components/form/FormDateField";
import { FormDialog } from "@/components/form/FormDialog";
import { FormTextField } from "@/components/form/FormTextField";
import { DEFAULT_PREFERENCES } from "@/constants/preferences";
import { DateInputContext } from "@/contexts/DateInputContext";
import { LocalizationProvider } from "@/contexts/LocalizationContext";
import { REQUIRED_TEXT_SCHEMA } from "@/utils/validation/formSchemas";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date("2026-06-20T10:30");
const onSubmit = jest.fn();
const onClose = jest.fn();

function ReasonDialog() {
  const form = useForm({
    resolver: valibotResolver(
      v.object({ reason: REQUIRED_TEXT_SCHEMA, date: v.date() }),
    ),
    defaultValues: { reason: "", date: INITIAL_DATE },
  });
  return (
    <FormDialog
      title="Move"
      confirmLabel="Save"
      form={form}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="reason" label="Reason" />
      <FormDateField
        control={form.control}
        name="date"
        label="From"
        mode="datetime"
      />
    </FormDialog>
  );
}

beforeEach(() => {
  jest.useFakeTimers({ now: INITIAL_DATE });
  jest.clearAllMocks();
  render(
    <LocalizationProvider preferences={DEFAULT_PREFERENCES}>
      <DateInputContext value={NativeDateInput}>
        <ReasonDialog />
      </DateInputContext>
    </LocalizationProvider>,
  );
});

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole("button", { name })));
}

function enterReason(text) {
  return act(async () =>
    fireEvent.changeText(screen.getByLabelText("Reason"), text),
  );
}

async function pickTime(date) {
  if (Platform.OS === "android") await pressButton(/^From, 10:30/);
  const { onValueChange } =
    Platform.OS === "android"
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.getByLabelText("From").props;
  await act(async () => onValueChange({}, date));
}

test("a valid form is submitted with trimmed text, and closes", async () => {
  await enterReason(" Defrost ");
  await pressButton("Save");
  expect(onSubmit.mock.calls).toEqual([
    [{ reason: "Defrost", date: INITIAL_DATE }],
  ]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("invisible text is refused beside its field", async () => {
  await enterReason("\u200b");
  await pressButton("Save");
  expect(screen.getByText("This cannot be empty.")).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test("a double tap submits once", async () => {
  await enterReason("Defrost");
  const button = screen.getByRole("button", { name: "Save" });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test("a failed submission shows the cause and keeps the text", async () => {
  onSubmit.mockRejectedValueOnce(new Error("database or disk is full"));
  await enterReason("Defrost");
  await pressButton("Save");
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Defrost");
});

test("Keep editing returns to the typed text", async () => {
  await enterReason("Defrost");
  await pressButton("Cancel");
  await pressButton("Keep editing");
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Defrost");
});

test.each([
  [150, 0],
  [400, 1],
])(
  "Discard, %p ms after it appears, closes %p times",
  async (delayMs, expectedCount) => {
    await enterReason("Defrost");
    await pressButton("Cancel");
    await act(() => jest.advanceTimersByTimeAsync(delayMs));
    await pressButton("Discard");
    expect(onClose).toHaveBeenCalledTimes(expectedCount);
  },
);

test.each([
  ["2026-06-20T08:15:42", "2026-06-20T08:15"],
  ["2026-06-21T18:00", "2026-06-20T23:59:59.999"],
])("picking %s submits %s", async (picked, expected) => {
  await enterReason("Defrost");
  await pickTime(new Date(picked));
  await pressButton("Save");
  expect(onSubmit.mock.lastCall[0].date).toEqual(new Date(expected));
});
