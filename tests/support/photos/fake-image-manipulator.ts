import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

/** What an image file holds in tests, as JSON. The size is the upright one, which the native decoders produce. */
export interface FakeImage {
  width: number;
  height: number;
  /** Stands for the pixels, and so tells photos apart. */
  subject: string;
  format?: string;
  metadata?: object;
}

export function writeFakeImage(image: FakeImage): string {
  const file = new File(Paths.cache, randomUUID());
  file.write(JSON.stringify(image));
  return file.uri;
}

export function readFakeImage(uri: string): FakeImage {
  return JSON.parse(new File(uri).textSync());
}

/** Like the native modules, it keeps only the pixels of a file, and `resize` keeps the aspect ratio and can upscale. */
function manipulate(uri: string) {
  const { subject, ...original } = readFakeImage(uri);
  let size = { width: original.width, height: original.height };
  const context = {
    resize: (target: { width?: number; height?: number }) => {
      const scale = target.width ? target.width / size.width : (target.height ?? size.height) / size.height;
      size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
      return context;
    },
    renderAsync: async () => {
      const renderedSize = size;
      return {
        ...renderedSize,
        saveAsync: async ({ format }: { format: string }) => ({
          ...renderedSize,
          uri: writeFakeImage({ ...renderedSize, subject, format }),
        }),
        release: () => undefined,
      };
    },
    release: () => undefined,
  };
  return context;
}

export const fakeImageManipulatorModule = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
