import { createImageModelApp } from './app';

const host = process.env.IMAGE_MODEL_HOST ?? '127.0.0.1';
const port = Number(process.env.IMAGE_MODEL_PORT ?? 8788);

createImageModelApp().listen(port, host, error => {
  if (error) throw error;
  console.log(`Stand-in image model listening on http://${host}:${port}/v1`);
});
