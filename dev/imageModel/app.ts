import { setTimeout as sleep } from 'node:timers/promises';

import express, { type Express, type NextFunction, type Request, type Response } from 'express';
import multer from 'multer';
import { z } from 'zod';

import { drawEdit } from './edit/drawEdit';
import { drawPicture } from './picture/drawPicture';

const DEFAULT_DELAY_MS = 1500;
/** The reply without an image comes last, after the other versions have succeeded. */
const DROPPED_IMAGE_DELAY_MS = 300;
const MAX_LOGGED_REQUEST_COUNT = 50;

const settingsSchema = z.object({
  outcome: z.enum(['succeed', 'fail', 'hang', 'refuse', 'dropImage']),
  delayMs: z.number().min(0).optional(),
});
const fieldsSchema = z.object({ prompt: z.string(), size: z.string().regex(/^\d{1,4}x\d{1,4}$/) });
const fileSchema = z.tuple([z.object({ buffer: z.instanceof(Buffer) })]);
const filesSchema = z.object({ image: fileSchema, mask: fileSchema });

type Fields = z.infer<typeof fieldsSchema>;
type LoggedRequest = Fields & { versionIndex: number };

/** An HTTP service that implements the Images protocol, with routes that force its outcome. */
export function createImageModelApp(): Express {
  const settings: Required<z.infer<typeof settingsSchema>> = { outcome: 'succeed', delayMs: DEFAULT_DELAY_MS };
  const promptsBeingDropped = new Set<string>();
  let loggedRequests: LoggedRequest[] = [];

  /** Each repetition of a prompt is its next version. */
  function logRequest(fields: Fields): LoggedRequest {
    const previousRequest = loggedRequests.findLast(({ prompt }) => prompt === fields.prompt);
    const request = { ...fields, versionIndex: previousRequest ? previousRequest.versionIndex + 1 : 0 };
    loggedRequests = [...loggedRequests, request].slice(-MAX_LOGGED_REQUEST_COUNT);
    return request;
  }

  async function sendReply(
    response: Response,
    fields: Fields,
    drawPng: (versionIndex: number) => Promise<Buffer>,
  ): Promise<void> {
    const { outcome, delayMs } = settings;
    const { prompt, versionIndex } = logRequest(fields);
    if (outcome === 'hang') return;
    if (outcome === 'fail') {
      // The client makes three attempts, which together take `delayMs`.
      await sleep(delayMs / 3);
      sendError(response, 500, 'server_error', 'The outcome is forced to fail');
    } else if (outcome === 'refuse') {
      await sleep(delayMs);
      sendError(response, 400, 'moderation_blocked', 'The outcome is forced to refuse');
    } else if (outcome === 'dropImage' && !promptsBeingDropped.has(prompt)) {
      promptsBeingDropped.add(prompt);
      await sleep(delayMs + DROPPED_IMAGE_DELAY_MS);
      promptsBeingDropped.delete(prompt);
      sendImages(response, []);
    } else {
      const [png] = await Promise.all([drawPng(versionIndex), sleep(delayMs)]);
      sendImages(response, [png]);
    }
  }

  const app = express();
  app.use(express.json());
  app.use(['/outcome', '/requests'], allowCrossOrigin);

  app.get('/health', (_request, response) => response.sendStatus(200));
  app.get('/requests', (_request, response) => response.json(loggedRequests));
  app.get('/outcome', (_request, response) => response.json(settings));
  app.put('/outcome', (request, response) =>
    response.json(Object.assign(settings, settingsSchema.parse(request.body))),
  );

  app.post('/v1/images/generations', (request, response) => {
    const fields = fieldsSchema.parse(request.body);
    const [width = 0, height = 0] = fields.size.split('x').map(Number);
    return sendReply(response, fields, versionIndex => drawPicture(fields.prompt, { width, height }, versionIndex));
  });
  app.post('/v1/images/edits', multer().fields([{ name: 'image' }, { name: 'mask' }]), (request, response) => {
    const fields = fieldsSchema.parse(request.body);
    const { image, mask } = filesSchema.parse(request.files);
    return sendReply(response, fields, versionIndex =>
      drawEdit(fields.prompt, image[0].buffer, mask[0].buffer, versionIndex),
    );
  });

  app.use(rejectInvalidRequest);
  return app;
}

function sendImages(response: Response, pngs: Buffer[]): void {
  response.json({
    created: Math.floor(Date.now() / 1000),
    data: pngs.map(png => ({ b64_json: png.toString('base64') })),
  });
}

function sendError(response: Response, status: number, code: string, message: string): void {
  response.status(status).json({ error: { code, message } });
}

function allowCrossOrigin(_request: Request, response: Response, next: NextFunction): void {
  response.set({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Methods': 'GET, PUT',
    'Access-Control-Allow-Headers': 'Content-Type',
  });
  next();
}

function rejectInvalidRequest(error: unknown, _request: Request, response: Response, next: NextFunction): void {
  if (error instanceof z.ZodError) sendError(response, 400, 'invalid_value', z.prettifyError(error));
  else next(error);
}
