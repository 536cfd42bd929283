/** expo-file-system and expo-sharing, over a cache folder that outlives the app. */
export class FakeFiles {
  folders = new Set();
  texts = new Map();
  /** What each share sheet was given. */
  shared = [];
  refusesDelete = false;

  modules() {
    const { folders, texts, shared } = this;
    const refusesDelete = () => this.refusesDelete;
    class Entry {
      uri;
      constructor(
        readonly parent,
        name,
      ) {
        this.uri = `${parent.uri}/${name}`;
      }
    }
    class Directory extends Entry {
      get exists() {
        return folders.has(this.uri);
      }
      create({ idempotent = false } = {}) {
        if (this.exists && !idempotent) throw new Error('It already exists');
        folders.add(this.uri);
      }
      delete() {
        if (refusesDelete() || !folders.delete(this.uri)) throw new Error('Unable to delete');
        for (const uri of texts.keys()) if (uri.startsWith(`${this.uri}/`)) texts.delete(uri);
      }
    }
    class File extends Entry {
      write(text) {
        if (!this.parent.exists) throw new Error('No such folder');
        texts.set(this.uri, text);
      }
    }
    return {
      fileSystem: { Directory, File, Paths: { cache: { uri: 'file:///cache' } } },
      sharing: { shareAsync: async uri => void shared.push(texts.get(uri)) },
    };
  }
}
