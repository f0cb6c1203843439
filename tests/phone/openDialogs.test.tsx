import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  advanceTimers,
  downloadFreezer,
  getFacade,
  goBack,
  pressButton,
  pressControl,
  renderApp,
} from "@/tests/support/phone/phoneApp";
import { getCurrentTime } from "@/utils/time/timeSpan";

// Each change through the facade stands for one that a restore makes in the background.

function getPlace(name) {
  const places = getFacade().places.current.getValue();
  return places.find((place) => place.name === name && !place.isStandby);
}

function applyChange(change) {
  return act(() =>
    getFacade().logbook.applyChange(
      { from: getCurrentTime() - 300, ...change },
      { reason: "Flat battery" },
    ),
  );
}

function setSite(placeName, site) {
  return act(() => getFacade().places.setSite([getPlace(placeName).id], site));
}

async function pressSave() {
  await pressButton("Save");
  await advanceTimers(500);
}

let freezerSensorId;
let labSensorId;

beforeEach(async () => {
  await renderApp();
  await downloadFreezer();
  await goBack();
  freezerSensorId = getPlace("Freezer A").sensorId;
  await act(async () => {
    labSensorId = await getFacade().sensors.resolveSensorId("second");
  });
  await pressButton("Saved Data");
});

describe("a typed certificate stays with its sensor", () => {
  function listCalibratedSensorIds() {
    const places = getFacade().places.current.getValue();
    return places.flatMap((place) => (place.calibration ? place.sensorId : []));
  }

  beforeEach(async () => {
    await pressButton("Place and logbook: Freezer A");
    await pressButton(/^Calibration/);
    fireEvent.changeText(screen.getByLabelText(/^Certificate/), "C-17");
  });

  test("when that sensor is replaced", async () => {
    await applyChange({
      type: "move",
      sensorId: labSensorId,
      destination: getPlace("Freezer A").id,
      replacedSensorDestination: "standby",
    });

    await pressSave();

    expect(listCalibratedSensorIds()).toEqual([freezerSensorId]);
  });

  test("when that sensor is removed", async () => {
    await applyChange({
      type: "removal",
      placeId: getPlace("Freezer A").id,
      sensorId: freezerSensorId,
      destination: "standby",
    });

    await pressSave();

    expect(listCalibratedSensorIds()).toEqual([freezerSensorId]);
  });
});

describe("the Site dialog", () => {
  beforeEach(async () => {
    await setSite("Freezer A", "North");
    await setSite("Lab 2", "South");
    await pressButton("Place and logbook: Freezer A");
    await pressButton(/^Site/);
  });

  test("does not rename the chosen site when the place arrives there", async () => {
    await pressControl("radio", "South");
    await setSite("Freezer A", "South");

    await pressSave();

    expect(getPlace("Lab 2").site).toBe("South");
  });

  test("refuses a chosen site that has been renamed", async () => {
    await pressControl("radio", "South");
    await act(() => getFacade().places.renameSite("South", "Clinic"));

    await pressSave();

    expect(getPlace("Freezer A").site).toBe("North");
  });

  test("says that the site to be renamed is gone", async () => {
    fireEvent.changeText(screen.getByDisplayValue("North"), "Depot");
    await act(() => getFacade().places.renameSite("North", "Clinic"));

    await pressSave();

    expect(screen.queryByText(/^This site is no longer/)).toBeOnTheScreen();
  });
});
