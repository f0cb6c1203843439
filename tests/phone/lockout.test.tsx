import { fireEvent, screen } from "@testing-library/react-native";
import {
  LOCKOUT_DURATION_MS,
  MAX_FAILED_AUTH_COUNT,
} from "@/constants/bluetooth";
import {
  advanceTimers,
  connectFreezer,
  pressButton,
  renderApp,
  skipPhoneTime,
} from "@/tests/support/phone/phoneApp";

test("Retry during a lockout leaves no message once the lockout has ended", async () => {
  await renderApp({ freezer: { faults: { powerOffAfterRecords: 10 } } });
  await connectFreezer();
  await pressButton("Download all");
  await advanceTimers(3000);
  for (let attempt = 0; attempt < MAX_FAILED_AUTH_COUNT; attempt++) {
    fireEvent.changeText(screen.getByLabelText("Password"), "wrong");
    await pressButton("Connect");
    await advanceTimers(1000);
  }
  await screen.findByText(/^Too many tries/);

  await pressButton("Retry");
  await advanceTimers(100);
  await skipPhoneTime(LOCKOUT_DURATION_MS / 1000);

  expect(screen.queryByText(/^Too many tries/)).not.toBeOnTheScreen();
});
