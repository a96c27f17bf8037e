import { clear, createStore, del, entries, get, set, setMany } from 'idb-keyval';

import { SAMPLE_NAMES, SAMPLES, type SampleName } from '../samples';
import { assertFreeSpace } from './keyValueStorage';

// A file with a sample's contents is a link to it. All links are one value, so a data set is one write.
const LINKS_KEY = 'sampleNamesByPath';
const MISSING_FILE_URI = 'data:image/jpeg;base64,';

const blobStore = createStore('hikae-files', 'blobs');

/** The documents directory. Reads are synchronous, from an index that is loaded once. */
export interface FileStore {
  listPaths(): string[];
  getBlob(path: string): Blob | undefined;
  getUri(path: string): string;
  writeFile(path: string, contents: Blob | SampleName): Promise<void>;
  deleteFile(path: string): Promise<void>;
}

export async function replaceFiles(
  sampleNamesByPath: Map<string, SampleName>,
  blobsByPath: Map<string, Blob>,
): Promise<void> {
  await clear(blobStore);
  await setMany([...blobsByPath], blobStore);
  await set(LINKS_KEY, sampleNamesByPath);
}

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function loadFileStore(): Promise<FileStore> {
  const blobs = new Map(await entries<string, Blob>(blobStore));
  const links = (await get<Map<string, SampleName>>(LINKS_KEY)) ?? new Map<string, SampleName>();
  const sampleBlobs = new Map(
    await Promise.all(SAMPLE_NAMES.map(async (name) => [name, await fetchBlob(SAMPLES[name].image.uri)] as const)),
  );
  const objectUrls = new Map([...blobs].map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  let pendingLinkWrite: Promise<void> | undefined;

  /** The changes of one task share one write, since a bulk deletion changes thousands of links. */
  function writeLinks(): Promise<void> {
    pendingLinkWrite ??= new Promise((resolve) => setTimeout(resolve)).then(() => {
      pendingLinkWrite = undefined;
      return set(LINKS_KEY, links);
    });
    return pendingLinkWrite;
  }

  async function deleteLink(path: string): Promise<void> {
    if (links.delete(path)) await writeLinks();
  }

  async function deleteBlob(path: string): Promise<void> {
    objectUrls.delete(path);
    if (blobs.delete(path)) await del(path, blobStore);
  }

  return {
    listPaths: () => [...links.keys(), ...blobs.keys()],

    getBlob(path) {
      const sampleName = links.get(path);
      return sampleName ? sampleBlobs.get(sampleName) : blobs.get(path);
    },

    getUri(path) {
      const sampleName = links.get(path);
      return sampleName ? SAMPLES[sampleName].image.uri : (objectUrls.get(path) ?? MISSING_FILE_URI);
    },

    async writeFile(path, contents) {
      assertFreeSpace();
      if (contents instanceof Blob) {
        await set(path, contents, blobStore);
        blobs.set(path, contents);
        objectUrls.set(path, URL.createObjectURL(contents));
        await deleteLink(path);
      } else {
        links.set(path, contents);
        await writeLinks();
        await deleteBlob(path);
      }
    },

    async deleteFile(path) {
      await deleteLink(path);
      await deleteBlob(path);
    },
  };
}
