const objectUrlsByFileName = new Map();

function openCache() {
  return caches.open('chiron-student-files');
}

function readBlob(response, onProgress) {
  const totalBytes = Number(response.headers.get('Content-Length'));
  let bytesWritten = 0;
  const progressStream = new TransformStream({
    transform(chunk, controller) {
      bytesWritten += chunk.length;
      onProgress({ bytesWritten, totalBytes });
      controller.enqueue(chunk);
    },
  });
  const { body, headers } = response;
  return new Response(body.pipeThrough(progressStream), { headers }).blob();
}

/** The app's `fileStore` on Cache Storage, which survives a reload and is readable offline. */
const fileStore = {
  async listFileNames() {
    const cache = await openCache();
    const requests = await cache.keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },

  async getFileUri(fileName) {
    if (!objectUrlsByFileName.has(fileName)) {
      const cache = await openCache();
      const response = await cache.match(`/${fileName}`);
      if (!response) {
        return null;
      }
      objectUrlsByFileName.set(fileName, URL.createObjectURL(await response.blob()));
    }
    return objectUrlsByFileName.get(fileName);
  },

  async downloadFile({ url, fileName, headers, signal, onProgress }) {
    // The browser's HTTP cache would outlive a sign-out.
    const response = await fetch(url, { headers, signal, cache: 'no-store' });
    if (!response.ok) {
      const { status } = response;
      throw Object.assign(new Error(`GET ${url} returned status ${status}`), { status });
    }
    const blob = await readBlob(response, onProgress);
    const cache = await openCache();
    await cache.put(`/${fileName}`, new Response(blob));
    return blob.size;
  },

  async deleteFile(fileName) {
    URL.revokeObjectURL(objectUrlsByFileName.get(fileName));
    objectUrlsByFileName.delete(fileName);
    const cache = await openCache();
    await cache.delete(`/${fileName}`);
  },
};

export default fileStore;
