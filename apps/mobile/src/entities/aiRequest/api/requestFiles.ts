import { z } from 'zod';

import { appendRecord, readLastRecord } from '@/shared/lib';
import type { FileStore } from '@/shared/services';

import { type AiRequest, aiRequestSchema } from '../model/aiRequest';

const ROOT_DIRECTORY = 'ai-requests';
const LOG_FILE_NAME = 'request.ndjson';
const FORMAT_VERSION = 1;

const recordSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), request: aiRequestSchema });

export function getRequestFilePath(requestId: string, fileName: string): string {
  return `${ROOT_DIRECTORY}/${requestId}/${fileName}`;
}

/** Appends the state of `request` to its log, so an interrupted write leaves the previous state readable. */
export function writeRequest(fileStore: FileStore, request: AiRequest): void {
  const record = z.encode(recordSchema, { formatVersion: FORMAT_VERSION, request });
  appendRecord(fileStore, getRequestFilePath(request.id, LOG_FILE_NAME), record);
}

/** Returns the paths of the written files, in the order of `base64Images`. */
export function writeResults(fileStore: FileStore, requestId: string, base64Images: string[]): string[] {
  return base64Images.map((base64Image, index) => {
    const path = getRequestFilePath(requestId, `result-${index}.png`);
    fileStore.writeBase64(path, base64Image);
    return path;
  });
}

export function deleteRequestFiles(fileStore: FileStore, requestId: string): void {
  // The log is deleted first, so an interrupted deletion never leaves a request that lacks its results.
  fileStore.deletePath(getRequestFilePath(requestId, LOG_FILE_NAME));
  fileStore.deletePath(`${ROOT_DIRECTORY}/${requestId}`);
}

function readRequest(fileStore: FileStore, requestId: string): AiRequest | null {
  const lastRecord = readLastRecord(fileStore, getRequestFilePath(requestId, LOG_FILE_NAME));
  if (lastRecord === undefined) {
    // The first write or the deletion was interrupted. In both cases the server holds no credit.
    deleteRequestFiles(fileStore, requestId);
    return null;
  }
  return recordSchema.parse(lastRecord).request;
}

/** Returns the stored requests, oldest first. One that is unreadable or has a newer format is skipped, not changed. */
export function readRequests(fileStore: FileStore): AiRequest[] {
  return fileStore
    .listDirectory(ROOT_DIRECTORY)
    .flatMap(requestId => {
      try {
        return readRequest(fileStore, requestId) ?? [];
      } catch {
        return [];
      }
    })
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}
