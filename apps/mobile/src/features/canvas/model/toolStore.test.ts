import { BRUSHES } from '@/engine/brushes';

import { MAX_RECENT_COLOR_COUNT } from '../config/palette';
import {
  addRecentColor,
  getStrokeStyle,
  selectBrush,
  selectColor,
  selectTool,
  updateBrushSettings,
  useToolStore,
} from './toolStore';

function getCurrentStyle() {
  return getStrokeStyle(useToolStore.getState());
}

it('stores the size and opacity of each brush', () => {
  selectBrush('marker');
  updateBrushSettings({ size: 50, opacity: 0.3 });
  selectBrush('pencil');
  updateBrushSettings({ size: 5 });

  selectBrush('marker');

  expect(getCurrentStyle()).toMatchObject({ brush: 'marker', size: 50, opacity: 0.3 });
});

it('keeps the size of Erase background apart from that of the eraser', () => {
  selectTool('eraseBackground');
  updateBrushSettings({ size: 150 });

  selectBrush('eraser');

  expect(getCurrentStyle()).toMatchObject({ brush: 'eraser', size: BRUSHES.eraser.defaultSize });
});

it('stays in Stay-in-lines when another brush is chosen', () => {
  selectTool('stayInLines');

  selectBrush('crayon');

  expect(useToolStore.getState().activeTool).toBe('stayInLines');
  expect(getCurrentStyle().brush).toBe('crayon');
});

it('returns from the eraser to the last brush when a color is chosen', () => {
  selectBrush('crayon');
  selectBrush('eraser');

  selectColor('#112233');

  expect(getCurrentStyle()).toMatchObject({ brush: 'crayon', color: '#112233' });
});

it('returns from the eyedropper to the previous tool', () => {
  selectTool('fill');
  selectTool('eyedropper');

  selectColor('#112233');

  expect(useToolStore.getState().activeTool).toBe('fill');
});

it('moves a recent color to the front instead of listing it twice', () => {
  ['#000001', '#000002', '#000001'].forEach(addRecentColor);

  expect(useToolStore.getState().recentColors).toEqual(['#000001', '#000002']);
});

it('drops the oldest recent color at the limit', () => {
  for (let index = 0; index <= MAX_RECENT_COLOR_COUNT; index += 1) addRecentColor(`#00000${index}`);

  expect(useToolStore.getState().recentColors.at(-1)).toBe('#000001');
});
