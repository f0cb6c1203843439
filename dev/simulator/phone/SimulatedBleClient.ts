import type { ScanOptions, Subscription } from "react-native-ble-plx";
import type { Simulation } from "@/dev/simulator/Simulation";
import type {
  BleAdapterState,
  BleClient,
  BleFailure,
  BleListener,
  BleScanResult,
  BleValue,
} from "@/types/platform/services.types";
import { createBleError, findAdapterError, getAdapterState } from "./adapter";
import { SimulatedConnection } from "./SimulatedConnection";
import { SimulatedScanner } from "./SimulatedScanner";
import { waitForPeripheral } from "./waitForPeripheral";

/** A `BleManager` with the behaviour of Android or iOS, over a simulation. */
export class SimulatedBleClient implements BleClient {
  readonly scanner: SimulatedScanner;
  readonly connections = new Map<string, SimulatedConnection>();
  /** Totals over closed connections. */
  readonly usage = { connectionCount: 0, connectedMs: 0, notifiedByteCount: 0 };
  private readonly pendingAttempts = new Map<
    string,
    (error: BleFailure) => void
  >();
  private readonly stateListeners = new Set<(state: BleAdapterState) => void>();
  private readonly disconnectListeners = new Set<{
    id: string;
    listener: () => void;
  }>();
  private adapterState: BleAdapterState;

  constructor(private readonly simulation: Simulation) {
    this.scanner = new SimulatedScanner(simulation, (id) =>
      this.connections.has(id),
    );
    this.adapterState = getAdapterState(simulation.phone);
    simulation.addChangeListener(() => this.handleSimulationChange());
  }

  /** Counts the scans, attempts, links and disconnect listeners that are still open. */
  countOpenResources(): number {
    return (
      this.scanner.activeScans.length +
      this.pendingAttempts.size +
      this.connections.size +
      this.disconnectListeners.size
    );
  }

  /** Ends every scan and link, as the system does when Bluetooth goes off or the app is killed. */
  closeAllResources(error: BleFailure): void {
    this.scanner.failScans(error);
    for (const failAttempt of [...this.pendingAttempts.values()])
      failAttempt(error);
    for (const connection of [...this.connections.values()])
      connection.closeConnection();
  }

  async state() {
    return this.adapterState;
  }

  onStateChange(
    listener: (state: BleAdapterState) => void,
    emitCurrentState: boolean,
  ): Subscription {
    this.stateListeners.add(listener);
    if (emitCurrentState)
      void this.state().then(
        (state) => this.stateListeners.has(listener) && listener(state),
      );
    return { remove: () => this.stateListeners.delete(listener) };
  }

  async startDeviceScan(
    _serviceUuids: null,
    options: ScanOptions,
    listener: BleListener<BleScanResult>,
  ) {
    this.scanner.startScan(options, listener);
  }

  async stopDeviceScan() {
    this.scanner.stopScan();
  }

  async connectToDevice(id: string): Promise<void> {
    const adapterError = findAdapterError(this.simulation.phone);
    if (adapterError) throw adapterError;
    if (this.connections.has(id) && !this.isAndroid()) return;
    this.connections.get(id)?.closeConnection();
    this.pendingAttempts.get(id)?.(createBleError("cancelled"));

    const startedAtMs = Date.now();
    const peripheral = await waitForPeripheral(
      this.simulation,
      id,
      this.pendingAttempts,
    ).catch((error: unknown) => {
      // Android reports failed and cancelled attempts as disconnects too.
      if (this.isAndroid()) this.emitDisconnect(id);
      throw error;
    });
    const connection = new SimulatedConnection(
      peripheral,
      this.simulation.phone,
      () => {
        this.connections.delete(id);
        this.usage.connectionCount++;
        this.usage.connectedMs += Date.now() - startedAtMs;
        this.usage.notifiedByteCount += connection.scheduler.deliveredByteCount;
        this.emitDisconnect(id);
      },
    );
    this.connections.set(id, connection);
  }

  async cancelDeviceConnection(id: string): Promise<void> {
    const failAttempt = this.pendingAttempts.get(id);
    failAttempt?.(createBleError("cancelled"));
    if (failAttempt && this.isAndroid()) return;
    if (!this.connections.has(id))
      throw createBleError(this.isAndroid() ? "notConnected" : "cancelled");
    this.getConnection(id).closeConnection();
  }

  onDeviceDisconnected(id: string, listener: () => void): Subscription {
    const entry = { id, listener };
    this.disconnectListeners.add(entry);
    return { remove: () => this.disconnectListeners.delete(entry) };
  }

  async requestMTUForDevice(id: string, mtu: number) {
    return { mtu: await this.getConnection(id).requestMtu(mtu) };
  }

  async requestConnectionPriorityForDevice(id: string) {
    this.getConnection(id);
  }

  async discoverAllServicesAndCharacteristicsForDevice(id: string) {
    await this.getConnection(id).discoverServices();
  }

  async servicesForDevice(id: string) {
    return this.getConnection(id).listServices();
  }

  async readCharacteristicForDevice(
    id: string,
    serviceUuid: string,
    characteristicUuid: string,
  ) {
    return this.getConnection(id).readValue(serviceUuid, characteristicUuid);
  }

  async writeCharacteristicWithResponseForDevice(
    id: string,
    serviceUuid: string,
    characteristicUuid: string,
    value: string,
  ) {
    await this.getConnection(id).writeValue(
      serviceUuid,
      characteristicUuid,
      value,
      true,
    );
  }

  async writeCharacteristicWithoutResponseForDevice(
    id: string,
    serviceUuid: string,
    characteristicUuid: string,
    value: string,
  ) {
    await this.getConnection(id).writeValue(
      serviceUuid,
      characteristicUuid,
      value,
      false,
    );
  }

  monitorCharacteristicForDevice(
    id: string,
    serviceUuid: string,
    characteristicUuid: string,
    listener: BleListener<BleValue>,
  ) {
    return this.getConnection(id).addMonitor(
      serviceUuid,
      characteristicUuid,
      listener,
    );
  }

  private isAndroid(): boolean {
    return this.simulation.phone.platform === "android";
  }

  private getConnection(id: string): SimulatedConnection {
    const connection = this.connections.get(id);
    if (!connection) throw createBleError("notConnected");
    return connection;
  }

  private emitDisconnect(id: string): void {
    for (const entry of [...this.disconnectListeners]) {
      if (entry.id === id) entry.listener();
    }
  }

  private handleSimulationChange(): void {
    const state = getAdapterState(this.simulation.phone);
    if (state !== this.adapterState) {
      // Android passes through `Resetting` on every change.
      const transitions: BleAdapterState[] = this.isAndroid()
        ? ["Resetting", state]
        : [state];
      this.adapterState = state;
      for (const transition of transitions)
        [...this.stateListeners].forEach((listener) => listener(transition));
    }
    const adapterError = findAdapterError(this.simulation.phone);
    if (adapterError) this.closeAllResources(adapterError);
    for (const connection of this.connections.values()) {
      if (!connection.peripheral.isPowered) connection.handlePowerLoss();
    }
  }
}
