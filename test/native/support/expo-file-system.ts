import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// The part of expo-file-system that the app uses, on a temporary directory.

const sandboxPath = fs.mkdtempSync(path.join(tmpdir(), 'billwren-'));

class Entry {
  constructor(base, ...names) {
    this.path = path.join(base.path ?? fileURLToPath(base), ...names);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`Directory exists: ${this.uri}`);
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) =>
        entry.isFile() ? new File(this, entry.name) : new Directory(this, entry.name),
      );
  }
}

function assertWritable(destination, { overwrite } = {}) {
  if (destination.exists && !overwrite) throw new Error(`File exists: ${destination.uri}`);
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }
  write(content) {
    fs.writeFileSync(this.path, content);
  }
  async copy(destination, options) {
    assertWritable(destination, options);
    fs.copyFileSync(this.path, destination.path);
  }
  moveSync(destination, options) {
    assertWritable(destination, options);
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
  }
}

export const Paths = {
  cache: new Directory({ path: sandboxPath }, 'cache'),
  document: new Directory({ path: sandboxPath }, 'document'),
};

export function deleteSandbox() {
  fs.rmSync(sandboxPath, { recursive: true, force: true });
}

export function resetSandbox() {
  deleteSandbox();
  for (const directory of Object.values(Paths)) directory.create({ intermediates: true });
}

/** Returns the bytes of every file as Latin-1 text, by its path in the sandbox. */
export function readSandbox() {
  return Object.fromEntries(
    fs
      .readdirSync(sandboxPath, { recursive: true })
      .filter((name) => fs.statSync(path.join(sandboxPath, name)).isFile())
      .map((name) => [name, fs.readFileSync(path.join(sandboxPath, name), 'latin1')]),
  );
}

/** Writes a file as one of Expo's modules would, and returns its URI. */
export function writeCacheFile(directoryName, fileName, content = 'content') {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ intermediates: true, idempotent: true });
  const file = new File(directory, fileName);
  file.write(content);
  return file.uri;
}
