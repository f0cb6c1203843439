import { existsSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import sirv from "sirv";

/** The headless shell comes first, because it builds no browser window for each test. */
const CHROMIUM_COMMANDS = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: "Europe/Berlin",
  hasTouch: true,
};

export function getLaunchOptions() {
  const directories: string[] = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ??
    candidates.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error(
      `None of ${CHROMIUM_COMMANDS.join(", ")} is on PATH, and CHROMIUM_PATH is not set`,
    );
  return {
    executablePath,
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
      "--disable-quic",
    ],
  };
}

/** Serves a web export on the loopback interface, by default on a free port. */
export async function startStaticServer(directory = "dev/dist", port = 0) {
  const server = createServer(sirv(directory, { dev: true }));
  await new Promise<void>((resolve) =>
    server.listen(port, "127.0.0.1", resolve),
  );
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stopServer: () => server.close().closeAllConnections(),
  };
}
