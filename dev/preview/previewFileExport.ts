import type { ExportedFile, FileExportService } from '../../src/services/FileExportService';

function saveDownload(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function createProgressStream(
  onProgress: (receivedBytes: number) => void,
): TransformStream<Uint8Array, Uint8Array> {
  let receivedBytes = 0;
  return new TransformStream({
    transform: (chunk, controller) => {
      receivedBytes += chunk.byteLength;
      onProgress(receivedBytes);
      controller.enqueue(chunk);
    },
  });
}

function createExportedFile(parts: BlobPart[], fileName: string): ExportedFile {
  return {
    shareFile: () => {
      saveDownload(new Blob(parts), fileName);
      return Promise.resolve();
    },
    // The garbage collector frees the parts.
    deleteFile: () => undefined,
  };
}

/** A Blob replaces the cached file, and a browser download replaces the share sheet. */
export const previewFileExport: FileExportService = {
  downloadFile: async ({ url, headers, fileName, signal, onProgress }) => {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    const body = response.body?.pipeThrough(createProgressStream(onProgress));
    const blob = await new Response(body).blob();
    return {
      ...createExportedFile([blob], fileName),
      sizeBytes: blob.size,
      readPrefix: (byteCount) => blob.slice(0, byteCount).text(),
    };
  },
  createCsvFile: ({ fileName }) => {
    const parts: string[] = [];
    return { ...createExportedFile(parts, fileName), appendText: (text) => parts.push(text) };
  },
  // A page cannot write a PDF file, so this saves the HTML, which the browser can print.
  createPdfFile: ({ fileName }, html) =>
    Promise.resolve(createExportedFile([html], `${fileName}.html`)),
};
