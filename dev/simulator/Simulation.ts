import { md5 } from "@noble/hashes/legacy.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import type { Peripheral } from "./peripheral.types";
import { parseScenario, type PhoneSpec, type ScenarioInput } from "./scenario";
import type { SimulatedSensor } from "./SimulatedSensor";
import { encodeText } from "./wire";
import { World } from "./World";

/** iOS hides addresses, and gives each device a UUID that only that phone uses. */
function assignIosId(peripheral: Peripheral): Peripheral {
  const id = bytesToHex(md5(encodeText(peripheral.id)))
    .toUpperCase()
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
  return new Proxy(peripheral, {
    get: (target, key) => (key === "id" ? id : Reflect.get(target, key)),
  });
}

/** One phone's radio state, and its view of the world. */
export class Simulation {
  readonly phone: PhoneSpec;
  readonly world: World;
  readonly sensors: SimulatedSensor[];
  /** The world's devices, under the ids by which this phone knows them. */
  readonly peripherals: Peripheral[];
  settingsOpenCount = 0;

  constructor(scenarioInput: unknown, sharedWorld?: World) {
    const scenario = parseScenario(scenarioInput);
    this.phone = scenario.phone;
    this.world = sharedWorld ?? new World(scenario);
    this.sensors = this.world.sensors;
    this.peripherals =
      sharedWorld && this.phone.platform === "ios"
        ? sharedWorld.peripherals.map(assignIosId)
        : this.world.peripherals;
  }

  get revision(): number {
    return this.world.revision;
  }

  readonly addChangeListener = (listener: () => void): (() => void) =>
    this.world.addChangeListener(listener);

  /** Returns the simulation of another phone in the same world. */
  addPhone(phone?: ScenarioInput["phone"]): Simulation {
    return new Simulation({ phone }, this.world);
  }

  updatePhone(changes: Partial<PhoneSpec>): void {
    Object.assign(this.phone, changes);
    this.world.emitChange();
  }

  openSystemSettings(): void {
    this.settingsOpenCount++;
    this.world.emitChange();
  }
}
