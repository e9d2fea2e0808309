import type { ImagesResponse, LayoutRequest } from '@scribloop/api';

import { getBounds, getPixelBounds, type Size } from '@/engine/geometry';
import { getUploadSize, type Upload } from '@/engine/region';
import type { ApiClient } from '@/shared/api';
import type { FileStore } from '@/shared/services';

import type { NewPictureRequest, RegionEditRequest } from '../model/aiRequest';
import { getRequestFilePath } from './requestFiles';

/** A request whose files are on disk and that only has to be transmitted. */
export type PreparedRequest = { maskPath: string | null; post(signal: AbortSignal): Promise<ImagesResponse> };

export function prepareRegionEdit(
  api: ApiClient,
  fileStore: FileStore,
  { id, mode, prompt, style, versions }: RegionEditRequest,
  upload: Upload,
): PreparedRequest {
  const imagePath = getRequestFilePath(id, 'image.png');
  const maskPath = getRequestFilePath(id, 'mask.png');
  fileStore.writeFile(imagePath, upload.imagePng);
  fileStore.writeFile(maskPath, upload.maskPng);
  const input = {
    requestId: id,
    mode,
    prompt,
    style,
    versions,
    lineWidth: upload.lineWidth,
    palette: upload.palette.length > 0 ? upload.palette.join(',') : null,
    image: fileStore.createUploadPart(imagePath),
    mask: fileStore.createUploadPart(maskPath),
  };
  return { maskPath, post: signal => api.editRegion(input, signal) };
}

/** Returns the bounding box of each region in the pixels of a picture of `pictureSize`. */
function getRegionBoxes({ regions, pageSize }: NewPictureRequest, pictureSize: Size): LayoutRequest['regions'] {
  const scale = pictureSize.width / pageSize.width;
  return (regions ?? []).flatMap(({ name, polygon }) => {
    const bounds = getPixelBounds(getBounds(polygon.map(({ x, y }) => ({ x: x * scale, y: y * scale }))), pictureSize);
    return bounds === null ? [] : { name, box: { x: bounds.x, y: bounds.y, w: bounds.width, h: bounds.height } };
  });
}

export function prepareNewPicture(api: ApiClient, request: NewPictureRequest): PreparedRequest {
  const { id, mode, prompt, style, versions } = request;
  const pictureSize = getUploadSize(request.pageSize);
  const input = { requestId: id, style: style ?? 'simple', versions, ...pictureSize };
  return {
    maskPath: null,
    post: signal =>
      mode === 'describe'
        ? api.describePicture({ ...input, prompt: prompt ?? '' }, signal)
        : api.layoutPicture({ ...input, regions: getRegionBoxes(request, pictureSize) }, signal),
  };
}
