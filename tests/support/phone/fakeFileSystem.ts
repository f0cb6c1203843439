import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

class Entry {
  constructor(parent, ...names) {
    if (/[[\]|]/.test(names.join()))
      throw new Error("Illegal character in path");
    this.path = path.join(parent.path ?? fileURLToPath(parent), ...names);
    this.uri = pathToFileURL(this.path).href;
    this.name = path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class Directory extends Entry {
  create({ intermediates, idempotent }) {
    if (this.exists && !idempotent)
      throw new Error("The directory already exists");
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list() {
    return fs.readdirSync(this.path).map((name) => new Directory(this, name));
  }
}

class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }

  create({ overwrite }) {
    fs.writeFileSync(this.path, "", { flag: overwrite ? "w" : "wx" });
  }

  write(text) {
    fs.writeFileSync(this.path, text);
  }

  textSync() {
    return fs.readFileSync(this.path, "utf8");
  }

  async copy(destination) {
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }

  async move(destination) {
    fs.renameSync(this.path, destination.path);
  }

  open(mode) {
    const descriptor = fs.openSync(this.path, mode);
    return {
      offset: 0,
      writeBytes(bytes) {
        this.offset += fs.writeSync(
          descriptor,
          bytes,
          0,
          bytes.length,
          this.offset,
        );
      },
      readBytes(byteCount) {
        const bytes = Buffer.alloc(byteCount);
        const readCount = fs.readSync(
          descriptor,
          bytes,
          0,
          byteCount,
          this.offset,
        );
        this.offset += readCount;
        return bytes.subarray(0, readCount);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

/** expo-file-system over a temporary directory. It refuses missing parents, missing files and Android's illegal characters. */
export const fakeFileSystem = {
  File,
  Directory,
  FileMode: { ReadOnly: "r", WriteOnly: "r+", ReadWrite: "r+" },
  Paths: {
    document: new Directory(
      { path: tmpdir() },
      `dewline-document-${process.pid}`,
    ),
    cache: new Directory({ path: tmpdir() }, `dewline-cache-${process.pid}`),
  },
};
