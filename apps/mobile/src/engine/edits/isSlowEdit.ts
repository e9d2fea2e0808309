import type { Size } from '@/engine/geometry';

import type { Edit } from './edit';

/** The size of a tablet's new page. */
const MAX_FAST_PIXEL_COUNT = 1536 * 2048;
const MAX_FAST_POINT_COUNT = 300;

/** Whether rendering `edit` can take long enough to need a progress indicator. */
export function isSlowEdit(edit: Edit, pageSize: Size): boolean {
  if (edit.type === 'fill') return pageSize.width * pageSize.height > MAX_FAST_PIXEL_COUNT;
  if (edit.type === 'paste') return edit.bounds.width * edit.bounds.height > MAX_FAST_PIXEL_COUNT;
  return 'stroke' in edit && edit.stroke.points.length > MAX_FAST_POINT_COUNT;
}
