/** Runs in the page. expo-sqlite sends every call to a worker, so that is where faults are injected. */
function interceptWorkerMessages(initialMode) {
  const { postMessage } = Worker.prototype;
  const heldCalls = [];
  let mode = initialMode;

  Worker.prototype.postMessage = function (message) {
    if (mode === "failing") throw new Error("database or disk is full");
    if (mode === "damaged") throw new Error("database disk image is malformed");
    if (mode === "paused") heldCalls.push(postMessage.bind(this, message));
    else postMessage.call(this, message);
  };
  window.setDatabaseMode = (newMode) => {
    mode = newMode;
    for (const sendMessage of heldCalls.splice(0)) sendMessage();
  };
}

/** Call before `launchApp`. A mode is `working`, `paused`, `failing` or `damaged`. */
export function installDatabaseFaults(page, initialMode = "working") {
  return page.addInitScript(interceptWorkerMessages, initialMode);
}

export function setDatabaseMode(page, mode) {
  return page.evaluate((newMode) => window.setDatabaseMode(newMode), mode);
}

/** Until the next launch, preparing a statement that contains `text` fails. */
export function failStatement(page, text) {
  return page.evaluate((failingText) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source?.includes(failingText))
        throw new Error("database or disk is full");
      postMessage.call(this, message);
    };
  }, text);
}
