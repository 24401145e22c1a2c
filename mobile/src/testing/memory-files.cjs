/* global jest */
// expo-file-system in memory. Like the real one, it refuses a missing file or folder.
const { files } = globalThis.phone;
const FOLDER = Symbol('folder');

class Entry {
  constructor(...parts) {
    this.uri = parts.map(part => part.uri ?? part).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get parentDirectory() {
    return new Directory(this.uri.slice(0, -this.name.length - 1));
  }
  get exists() {
    return [...files.keys()].some(uri => this.holds(uri));
  }
  holds(uri) {
    return uri === this.uri || uri.startsWith(`${this.uri}/`);
  }
  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of [...files.keys()]) if (this.holds(uri)) files.delete(uri);
  }
}

class File extends Entry {
  async bytes() {
    return files.get(this.uri).slice();
  }
  write(bytes) {
    if (!this.parentDirectory.exists) throw new Error(`${this.uri} has no folder`);
    files.set(this.uri, bytes.slice());
  }
  moveSync(target, { overwrite } = {}) {
    if (target.exists && !overwrite) throw new Error(`${target.uri} exists`);
    target.write(files.get(this.uri));
    this.delete();
  }
}

class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} exists`);
    files.set(this.uri, FOLDER);
  }
  createFile(name) {
    return new File(this, name);
  }
  list() {
    return [...files.keys()]
      .filter(uri => uri !== this.uri && this.holds(uri))
      .map(uri => new File(uri));
  }
}

module.exports = {
  File,
  Directory,
  Paths: { cache: new Directory('file:///cache'), document: new Directory('file:///documents') },
};
