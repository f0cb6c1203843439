import { openNodeSqlite } from "@/dev/node/nodeSqlite";
import { openDatabase } from "@/service/database/database.service";
import {
  insertSensor,
  readSensorRows,
} from "@/service/database/sensors/sensor.queries";

let connection;
let database;

beforeEach(async () => {
  connection = openNodeSqlite();
  database = await openDatabase(connection);
});

afterEach(() => database.close());

async function countSensors(sql) {
  return (await readSensorRows(sql, [1])).length;
}

test("a repeated read runs no query", async () => {
  await database.runRead(countSensors);
  const queryRows = jest.spyOn(connection, "queryRows");
  await database.runRead(countSensors);
  expect(queryRows).not.toHaveBeenCalled();
});

test("a read after a transaction sees its rows", async () => {
  await database.runRead(countSensors);
  await database.runTransaction((sql) => insertSensor(sql, "device"));
  expect(await database.runRead(countSensors)).toBe(1);
});

test("a read inside a transaction sees its rows", async () => {
  const count = await database.runTransaction(async (sql) => {
    await countSensors(sql);
    await insertSensor(sql, "device");
    return countSensors(sql);
  });
  expect(count).toBe(1);
});

test("a read after a rollback sees none of its rows", async () => {
  const transaction = database.runTransaction(async (sql) => {
    await insertSensor(sql, "device");
    await countSensors(sql);
    throw new Error("disk full");
  });
  await expect(transaction).rejects.toThrow("disk full");
  expect(await database.runRead(countSensors)).toBe(0);
});
