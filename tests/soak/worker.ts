import { runSeeds } from "./soakCase";

// Simulated faults raise many errors, and mapping their stacks is slow. `--story` shows the stack.
Error.stackTraceLimit = 0;

process.on("message", async (batch) => process.send(await runSeeds(batch)));
