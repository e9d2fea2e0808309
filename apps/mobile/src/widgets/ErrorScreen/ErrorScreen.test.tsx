import { advanceTime } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import { drawStroke, openCanvas, pressControl, readPageColor } from '@/widgets/CanvasScreen/testing';

const STROKE_POINT = { x: 100, y: 100 };

jest.mock('@/features/export/ui/ExportSheet', () => ({
  ExportSheet({ isOpen }) {
    if (isOpen) throw new Error('injected render error');
    return null;
  },
}));

async function drawAndThrow() {
  await openCanvas({ drawing: { title: 'Our house' } });
  await drawStroke([{ x: 40, y: 100 }, STROKE_POINT, { x: 160, y: 100 }]);
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await pressControl('Save or share');
}

it('reopens the drawing with its last stroke', async () => {
  await drawAndThrow();

  await pressControl('Try again');
  await advanceTime(100);

  expect(readPageColor(STROKE_POINT)).toBe('#2B2238');
});

it('leads back to the Gallery', async () => {
  await drawAndThrow();

  await pressControl('Go to Gallery');

  expect(screen.getByRole('button', { name: 'Our house, Just now' })).toBeOnTheScreen();
});
