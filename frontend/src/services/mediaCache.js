import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { ApiError } from '../api/errors';
import { buildApiUrl } from '../api/httpClient';
import { subscribeToDeviceState } from './deviceState';
import { createEmitter } from './emitter';
import { selectKeysToEvict } from './storage/eviction';

export const MAX_MEDIA_BYTES = 300_000_000;
export const PREFETCH_CONCURRENCY = 3;

/** Deletes every file in `fileStore` whose name is not in the Set `retainedFileNames`. */
export async function deleteFiles(fileStore, retainedFileNames = new Set()) {
  const fileNames = await fileStore.listFileNames();
  const obsoleteFileNames = fileNames.filter((fileName) => !retainedFileNames.has(fileName));
  await Promise.all(obsoleteFileNames.map((fileName) => fileStore.deleteFile(fileName)));
}

// iOS chooses an audio decoder by the file extension.
function createFileName(key) {
  const [extension = ''] = /\.\w+$/.exec(key) ?? [];
  return randomUUID() + extension;
}

function convertDownloadError({ status, message }) {
  if (!status) {
    return new ApiError({ code: 'network', message });
  }
  return new ApiError({ code: status === 404 ? 'not_found' : 'unknown', status, message });
}

/**
 * One student's downloaded media, by media key. A file enters the index only when its download is
 * complete, and only indexed files are served, so a partial file is never opened.
 */
export async function openMediaCache({ namespace, fileStore, tokenManager, signal }) {
  const index = await namespace.readEntries();
  await deleteFiles(fileStore, new Set([...index.values()].map(({ fileName }) => fileName)));

  const progressEvents = createEmitter();
  const pendingUris = new Map();
  const prefetchQueue = new Set();
  let prefetchWorkerCount = 0;

  function markAsUsed(key, { fileName, byteCount }) {
    const entry = { fileName, byteCount, lastUsedAt: Date.now() };
    index.set(key, entry);
    return namespace.writeEntry(key, entry);
  }

  async function evictFile(key) {
    const { fileName } = index.get(key);
    index.delete(key);
    await namespace.removeEntry(key);
    await fileStore.deleteFile(fileName);
  }

  function requestFile(key, fileName) {
    const url = buildApiUrl(`/media/${encodeURIComponent(key)}`);
    const onProgress = ({ bytesWritten, totalBytes }) =>
      progressEvents.emit({ key, progress: totalBytes > 0 ? bytesWritten / totalBytes : 0 });
    return tokenManager.authorizeRequest((headers) =>
      fileStore.downloadFile({ url, fileName, headers, signal, onProgress }).catch((error) => {
        throw convertDownloadError(error);
      }),
    );
  }

  async function downloadFile(key) {
    const fileName = createFileName(key);
    progressEvents.emit({ key, progress: 0 });
    try {
      const byteCount = await requestFile(key, fileName);
      if (signal.aborted) {
        throw new ApiError({ code: 'session_ended' });
      }
      await Promise.all(selectKeysToEvict(index, MAX_MEDIA_BYTES - byteCount).map(evictFile));
      await markAsUsed(key, { fileName, byteCount });
    } catch (error) {
      await fileStore.deleteFile(fileName);
      throw error;
    }
    return fileStore.getFileUri(fileName);
  }

  async function loadFile(key) {
    const entry = index.get(key);
    // The system may have deleted an indexed file to free storage.
    const uri = entry && (await fileStore.getFileUri(entry.fileName));
    if (!uri) {
      return downloadFile(key);
    }
    await markAsUsed(key, entry);
    return uri;
  }

  /** Resolves to the file's local URI. Concurrent calls for one `key` share a download. */
  function getFileUri(key) {
    if (!pendingUris.has(key)) {
      const pendingUri = loadFile(key).finally(() => pendingUris.delete(key));
      pendingUris.set(key, pendingUri);
    }
    return pendingUris.get(key);
  }

  async function runPrefetchWorker() {
    prefetchWorkerCount += 1;
    while (prefetchQueue.size > 0 && onlineManager.isOnline() && !signal.aborted) {
      const [key] = prefetchQueue;
      prefetchQueue.delete(key);
      // The screen that needs the file downloads it again and shows the error.
      await getFileUri(key).catch(() => {});
    }
    prefetchWorkerCount -= 1;
  }

  /** Downloads the files of `keys` in the background, a few at a time. */
  function prefetchFiles(keys) {
    for (const key of keys) {
      prefetchQueue.add(key);
      if (prefetchWorkerCount < PREFETCH_CONCURRENCY) {
        runPrefetchWorker();
      }
    }
  }

  subscribeToDeviceState(() => prefetchFiles([...prefetchQueue]), signal);

  return { getFileUri, prefetchFiles, subscribeToProgress: progressEvents.subscribe };
}
