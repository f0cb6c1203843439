import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  accessPlace,
  addLogger,
  buildRows,
  daysAgo,
} from "@/tests/support/core/placeFixtures";
import { printReport } from "@/tests/support/core/reportFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

/** The site is named after the first logger is added, and before the second. */
async function launchSite(site, [firstName, secondName]) {
  const app = await launchApp();
  const rows = buildRows(daysAgo(2), START_TIME);
  const first = await addLogger(app, { name: firstName, rows });
  await app.facade.places.renameSite("", site);
  const second = await addLogger(app, { name: secondName, rows });
  return { app, first, second };
}

const getSitesByPlace = ({ facade }) =>
  Object.fromEntries(
    facade.places.current.getValue().map(({ name, site }) => [name, site]),
  );

test("a place keeps its site when the place that named it leaves", async () => {
  const { app, first } = await launchSite("Pharmacy", ["Dough", "Insulin"]);
  await app.facade.places.setSite([first.home.id], "Bakery");
  expect(getSitesByPlace(app)).toEqual({
    Dough: "Bakery",
    Insulin: "Pharmacy",
  });
});

test.each(["Bakery", ""])(
  "a backup of another site leaves the places of site %p where they are",
  async (site) => {
    const { app } = await launchSite(site, ["Dough", "Cream"]);
    const colleague = await launchSite("Pharmacy", ["Vaccines", "Insulin"]);
    await restoreText(app, await createBackup(colleague.app));
    expect(getSitesByPlace(app)).toEqual({
      Dough: site,
      Cream: site,
      Vaccines: "Pharmacy",
      Insulin: "Pharmacy",
    });
  },
);

test("naming the unnamed site leaves standby records out of it", async () => {
  const { app, second } = await launchSite("", ["Dough", "Insulin"]);
  await app.facade.places.setSite([second.home.id], "Pharmacy");
  await second.home.removeSensor(second, daysAgo(1));
  await app.facade.places.renameSite("", "Bakery");
  expect(getSitesByPlace(app)).toEqual({
    Dough: "Bakery",
    Insulin: "Pharmacy",
    "Insulin (2)": "",
  });
});

test("renaming another site does not change the site of a new sensor", async () => {
  const { app, first } = await launchSite("Pharmacy", ["Dough", "Insulin"]);
  await app.facade.places.setSite([first.home.id], "Bakery");
  await app.facade.places.renameSite("Bakery", "Patisserie");
  await addLogger(app, { name: "Vaccines" });
  expect(getSitesByPlace(app)).toEqual({
    Dough: "Patisserie",
    Insulin: "Pharmacy",
    Vaccines: "Pharmacy",
  });
});

test("renaming a restored place without a site does not put it in the default one", async () => {
  const { app } = await launchSite("Pharmacy", ["Vaccines", "Insulin"]);
  const colleague = await launchSite("", ["Dough", "Cream"]);
  await restoreText(app, await createBackup(colleague.app));
  await app.facade.places.renamePlace(app.getPlace("id of Dough").id, "Yeast");
  expect(getSitesByPlace(app).Yeast).toBe("");
});

describe("a report", () => {
  let app;
  let dough;
  let insulin;

  beforeEach(async () => {
    ({
      app,
      first: dough,
      second: insulin,
    } = await launchSite("Pharmacy", ["Dough", "Insulin"]));
  });

  const printHome = async ({ home }) =>
    (await printReport(app, { placeIds: [home.id] })).text;

  test("does not name the previous customer after the only site is renamed", async () => {
    await app.facade.places.renameSite("Pharmacy", "Bakery");
    expect(await printHome(dough)).not.toContain("Pharmacy");
  });

  test("does not name a site whose last place has left it", async () => {
    await app.facade.places.setSite([dough.home.id], "Bakery");
    await app.facade.places.setSite([dough.home.id], "Pharmacy");
    expect(await printHome(dough)).not.toContain("Bakery");
  });

  test("does not name the site that its place was in before", async () => {
    await app.facade.places.setSite([dough.home.id], "Bakery");
    expect(await printHome(dough)).not.toContain("Pharmacy");
  });

  test("does not print the name that its place had in another site", async () => {
    await app.facade.places.renamePlace(dough.home.id, "Dr. Lee's vaccines");
    await app.facade.places.setSite([dough.home.id], "Bakery");
    await app.facade.places.renamePlace(dough.home.id, "Cream");
    expect(await printHome(dough)).not.toContain("Dr. Lee");
  });

  test("prints the present site and name of a place that has changed site", async () => {
    await app.facade.places.setSite([dough.home.id], "Bakery");
    await app.facade.places.renamePlace(dough.home.id, "Cream");
    const text = await printHome(dough);
    expect(text).toContain("Site: Bakery");
    expect(text).toContain("Named “Cream”");
  });

  test("prints the earlier name of a place that has stayed in its site", async () => {
    await app.facade.places.renamePlace(dough.home.id, "Vaccines");
    await app.facade.places.renamePlace(dough.home.id, "Cream");
    expect(await printHome(dough)).toContain("Named “Vaccines”");
  });

  test("does not give a sensor the name of another site's place", async () => {
    await app.facade.places.setSite([dough.home.id], "Bakery");
    await dough.home.putSensor(insulin, daysAgo(1));
    expect(
      (await printHome(dough)).replaceAll("id of Insulin", ""),
    ).not.toContain("Insulin");
  });
});

describe("a sensor whose place has another name", () => {
  async function launchRenamedPlace(site) {
    const { app, first } = await launchSite(site, ["Insulin", "Vaccines"]);
    await app.facade.places.renamePlace(first.home.id, "Cold room");
    return { app, placeIds: [first.home.id] };
  }

  async function printSensorName(app, placeIds) {
    const { rows } = await printReport(app, { placeIds });
    return rows.find((row) => row.includes("Serial number")).split(" ")[0];
  }

  test("keeps its own name in the reports of its only site", async () => {
    const { app, placeIds } = await launchRenamedPlace("Pharmacy");
    expect(await printSensorName(app, placeIds)).toBe("Insulin");
  });

  test.each(["Pharmacy", ""])(
    "is called by its model once the place has left site %p",
    async (site) => {
      const { app, placeIds } = await launchRenamedPlace(site);
      await app.facade.places.setSite(placeIds, "Bakery");
      expect(await printSensorName(app, placeIds)).toBe("Reference");
    },
  );

  test("keeps its own name after a time on standby", async () => {
    const { app, placeIds } = await launchRenamedPlace("Pharmacy");
    await accessPlace(app, placeIds[0]).removeSensor(
      app.getStoredSensor("id of Insulin"),
      daysAgo(1),
    );
    expect(await printSensorName(app, placeIds)).toBe("Insulin");
  });

  test("keeps its name once a place of its new site has that name", async () => {
    const { app, placeIds } = await launchRenamedPlace("Pharmacy");
    await app.facade.places.setSite(placeIds, "Bakery");
    await app.facade.places.renamePlace(placeIds[0], "Insulin");
    expect(await printSensorName(app, placeIds)).toBe("Insulin");
  });

  test("is called by its model once the site is renamed", async () => {
    const { app, placeIds } = await launchRenamedPlace("Pharmacy");
    await app.facade.places.renameSite("Pharmacy", "Bakery");
    expect(await printSensorName(app, placeIds)).toBe("Reference");
  });
});
