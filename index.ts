import { registerRootComponent } from "expo";
import { getRandomBytes } from "expo-crypto";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { BleManager } from "react-native-ble-plx";
import { App } from "@/app/App";
import { NativeDateInput } from "@/components/common/NativeDateInput";
import {
  databaseFiles,
  openCurrentDatabase,
} from "@/service/platform/databaseFiles.service";
import {
  deleteExpiredExports,
  deletePickedCopies,
  fileService,
} from "@/service/platform/files.service";
import { lifecycleService } from "@/service/platform/lifecycle.service";
import { fileLogStore } from "@/service/platform/logStore.service";
import { securePasswordStore } from "@/service/platform/passwordStore.service";
import { permissionService } from "@/service/platform/permissions.service";
import { systemService } from "@/service/platform/system.service";
import type { Services } from "@/types/platform/services.types";
import { ignoreError } from "@/utils/async/appError";

// This must precede the first render. `App` hides the splash screen when it is ready.
void preventAutoHideAsync();

const services: Services = {
  createBleClient: () => new BleManager(),
  openSqlConnection: openCurrentDatabase,
  getRandomBytes,
  permissions: permissionService,
  passwordStore: securePasswordStore,
  files: fileService,
  lifecycle: lifecycleService,
  databaseFiles,
  logStore: fileLogStore,
  system: systemService,
};

deleteExpiredExports().catch(ignoreError);
deletePickedCopies().catch(ignoreError);

registerRootComponent(() =>
  createElement(App, { services, DateInput: NativeDateInput }),
);
