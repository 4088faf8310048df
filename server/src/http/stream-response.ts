import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import { z } from 'zod';

// What `pipeline` throws when the client disconnects during the transfer, or before it.
const disconnectErrorSchema = z.object({
  code: z.enum(['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE']),
});

/** Sends `body` and then destroys it. A client that disconnects early is not an error. */
export async function streamResponse(response: Response, body: Readable): Promise<void> {
  try {
    await pipeline(body, response);
  } catch (error) {
    if (!disconnectErrorSchema.safeParse(error).success) {
      throw error;
    }
  } finally {
    body.destroy();
  }
}
