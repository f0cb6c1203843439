import { runSeeds } from "./soakCase";

process.on("message", async (batch) => process.send(await runSeeds(batch)));
