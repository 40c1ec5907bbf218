import type { uploadEndpoints } from '@faaji/contract/api/uploads';
import { streamFile } from '../../platform/static.ts';
import type { Context, Handlers, Module } from '../context.ts';
import { privateUrl, requirePass } from './passes.ts';
import { privateKey, saveImage, savePrivateAudio, savePrivateImage, saveVideo } from './storage.ts';
import { clearUploads } from './unused.ts';

const takeImage = async (ctx: Context, { file }: { file: string }) => ({ url: await saveImage(ctx, file) });
const takeVideo = async (ctx: Context, { file }: { file: string }) => ({ url: await saveVideo(ctx, file) });

const handlers: Handlers<typeof uploadEndpoints> = {
  'POST /stores/:storeId/uploads/image': takeImage,
  'POST /stores/:storeId/uploads/video': takeVideo,
  'POST /admin/uploads/image': takeImage,
  'POST /admin/uploads/video': takeVideo,

  'POST /admin/uploads/private-image': async (ctx, { file }) => ({
    url: privateUrl(ctx, await savePrivateImage(ctx, file)),
  }),

  'POST /admin/uploads/audio': async (ctx, { file }) => ({
    url: privateUrl(ctx, await savePrivateAudio(ctx, file)),
  }),

  'GET /private-media/:pass/:folder/:name': (ctx, { params, reply }) => {
    requirePass(ctx, params.folder, params.pass);
    return streamFile(ctx.files, privateKey(`${params.folder}/${params.name}`), reply);
  },
};

export const uploads: Module = { handlers, sweeps: [clearUploads] };
