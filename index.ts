import { registerRootComponent } from "expo";
import { getRandomBytes } from "expo-crypto";
import { createElement } from "react";
import { BleManager } from "react-native-ble-plx";
import { App } from "@/app/App";
import { NativeDateInput } from "@/components/common/NativeDateInput";
import {
  deleteExpiredExports,
  fileService,
} from "@/service/platform/files.service";
import { lifecycleService } from "@/service/platform/lifecycle.service";
import { securePasswordStore } from "@/service/platform/passwordStore.service";
import { permissionService } from "@/service/platform/permissions.service";
import { openSqliteConnection } from "@/service/platform/sqlite.service";
import type { Services } from "@/types/platform/services.types";
import { ignoreError } from "@/utils/async/appError";

const services: Services = {
  createBleClient: () => new BleManager(),
  openSqlConnection: openSqliteConnection,
  getRandomBytes,
  permissions: permissionService,
  passwordStore: securePasswordStore,
  files: fileService,
  lifecycle: lifecycleService,
};

deleteExpiredExports().catch(ignoreError);

registerRootComponent(() =>
  createElement(App, { services, DateInput: NativeDateInput }),
);
