import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  Input,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import type { FileStorage } from '../../../src/services/FileStorage';

export type Mp4Output = Output<Mp4OutputFormat, BufferTarget>;

export function createMp4Output(): Mp4Output {
  return new Output({
    format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    target: new BufferTarget(),
  });
}

export async function finalizeMp4(output: Mp4Output): Promise<Uint8Array> {
  await output.finalize();
  return new Uint8Array(output.target.buffer ?? new ArrayBuffer(0));
}

export async function openMediaInput(
  fileStorage: FileStorage,
  path: string,
): Promise<Input> {
  const source = new BufferSource(await fileStorage.readFile(path));
  return new Input({ formats: ALL_FORMATS, source });
}
