import { mediaIdSchema } from '@/protocol/media';

import { getFile, saveFile } from './files';
import { readUploadedFile } from '../http/uploads';

import type { Routes } from '../context';

export const mediaRoutes: Routes = async (app, context) => {
  app.put('/media/:id', { schema: { params: mediaIdSchema } }, async (request) => {
    const { id } = request.params;
    await saveFile(context, request.session, id, await readUploadedFile(request));
    return { id };
  });

  app.get('/media/:id', { schema: { params: mediaIdSchema } }, async (request, reply) => {
    const file = await getFile(context.db, request.session.accountId, request.params.id);
    return reply.type(file.mimeType).header('content-disposition', 'attachment').send(file.content);
  });
};
