import { hexToBytes } from "@noble/hashes/utils.js";
import { expect } from "@playwright/test";
import { extent, sum } from "d3-array";
import { parseEndMessage } from "@/service/families/govee/protocol";
import { test } from "@/tests/support/browser/AppPage";
import { setPageTime } from "@/tests/support/browser/pageTime";
import { parseCsvRows } from "@/tests/support/logs";
import { buildFreezer } from "@/tests/support/scenarios";
import { START_TIME } from "@/tests/support/virtualTime";
import { createView } from "@/utils/binary/bytes";
import { readDataLines } from "./dataFiles";

/** Later than the connection, since the simulated radio needs a clock that moves forward. */
const REQUEST_TIME = START_TIME + 300;

for (const line of readDataLines("govee-transfers.jsonl")) {
  const { model, data, end, expect: expected } = JSON.parse(line);

  test(`the end message of the recorded ${model} transfer counts its frames`, () => {
    expect(parseEndMessage(createView(hexToBytes(end)))).toBe(data.length);
  });

  test(`the recorded ${model} transfer goes through the screens to its published figures`, async ({
    app,
    page,
  }) => {
    await app.launchApp({
      sensors: [buildFreezer({ family: "govee", model, replay: data })],
    });
    await app.connectSensor("Freezer A", { hasPassword: false });
    await setPageTime(page, REQUEST_TIME);
    await app.downloadHistory();
    await app.pressButtons("Export");

    const samples = parseCsvRows((await app.shareFile()).lines).map(
      ([time, ...values]) => [
        Math.round((REQUEST_TIME - time) / 60),
        ...values,
      ],
    );
    const [minC, maxC] = extent(samples, ([, celsius]) => celsius);
    expect({
      sampleCount: samples.length,
      oldest: samples[0],
      newest: samples.at(-1),
      minC,
      maxC,
      sumOfTenthsC: sum(samples, ([, celsius]) => Math.round(celsius * 10)),
    }).toEqual(expected);
  });
}
