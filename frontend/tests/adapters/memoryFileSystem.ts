/** The parts of expo-file-system that the file adapter uses, with its delete-then-move overwrite. */
export const contentByUri = new Map<string, string>();
export const Paths = { document: 'file:///documents' };

let remainingMutationCount = Infinity;

/** Makes every mutation after the first `mutationCount` throw, as if the process had ended. */
export function limitMutations(mutationCount: number) {
  remainingMutationCount = mutationCount;
}

function countMutation() {
  if (remainingMutationCount === 0) throw new Error('The process ended.');
  remainingMutationCount -= 1;
}

export class File {
  uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  get exists() {
    return contentByUri.has(this.uri);
  }

  textSync() {
    const content = contentByUri.get(this.uri);
    if (content === undefined) throw new Error(`No file exists at "${this.uri}".`);
    return content;
  }

  create() {
    this.write('');
  }

  write(content: string) {
    countMutation();
    contentByUri.set(this.uri, '');
    countMutation();
    contentByUri.set(this.uri, content);
  }

  delete() {
    countMutation();
    contentByUri.delete(this.uri);
  }

  copySync(destination: File) {
    destination.write(this.textSync());
  }

  moveSync(destination: File, { overwrite = false } = {}) {
    if (overwrite) destination.delete();
    if (destination.exists) throw new Error(`A file exists at "${destination.uri}".`);
    countMutation();
    contentByUri.set(destination.uri, this.textSync());
    contentByUri.delete(this.uri);
    this.uri = destination.uri;
  }
}

export class Directory {
  uri: string;

  constructor(...segments: string[]) {
    this.uri = `${segments.join('/')}/`;
  }

  get exists() {
    return this.list().length > 0;
  }

  list() {
    const uris = [...contentByUri.keys()].filter((uri) => uri.startsWith(this.uri));
    return uris.map((uri) => ({ uri, name: uri.slice(this.uri.length) }));
  }

  delete() {
    this.list().forEach(({ uri }) => contentByUri.delete(uri));
  }
}
