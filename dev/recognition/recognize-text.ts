import sharp from 'sharp';

export const MAX_IMAGE_BYTES = 20 * 1024 * 1024;

/** Larger pictures are scaled down to this, which bounds the engine's time and memory. */
const MAX_SIDE_PX = 1600;

export type PixelBox = [left: number, top: number, right: number, bottom: number];

export interface RecognizedText {
  size: [width: number, height: number];
  lines: string[];
  /** One for each line, in the pixels of the original picture. */
  boxes: PixelBox[];
}

export class InvalidImageError extends Error {}

/** `Ocr.create` is typed `any`. `detect` passes its argument to sharp, so a buffer serves as well as a path. */
interface OcrEngine {
  detect(image: Buffer): Promise<{ text: string; box: Point[] }[]>;
}

type Point = [x: number, y: number];

let engine: Promise<OcrEngine> | undefined;

/** Recognises the text of a picture with PaddleOCR, the desktop counterpart of the phone's ML Kit. */
export async function recognizeText(imageBytes: Uint8Array): Promise<RecognizedText> {
  assertImageSize(imageBytes.byteLength);
  const { png, size, scale } = await decodeImage(imageBytes);
  engine ??= createEngine();
  const detections = await (await engine).detect(png);
  return {
    size,
    lines: detections.map(({ text }) => text),
    boxes: detections.map(({ box }) => getBoundingBox(box, scale)),
  };
}

async function createEngine(): Promise<OcrEngine> {
  // Imported on first use: it is large, and installs process-wide error handlers.
  const { default: Ocr } = await import('@gutenye/ocr-node');
  // ONNX Runtime's worker threads busy-wait, which starves the bundler and the browser on a small machine.
  return Ocr.create({ onnxOptions: { intraOpNumThreads: 1 } });
}

export function assertImageSize(byteCount: number): void {
  if (byteCount > MAX_IMAGE_BYTES) throw new InvalidImageError('The file is larger than the limit of 20 MB.');
}

async function decodeImage(imageBytes: Uint8Array) {
  try {
    const image = sharp(imageBytes);
    const { width = 0, height = 0 } = await image.metadata();
    const { data, info } = await image
      .flatten({ background: 'white' })
      .resize(MAX_SIDE_PX, MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .png({ compressionLevel: 0 })
      .toBuffer({ resolveWithObject: true });
    const size: RecognizedText['size'] = [width, height];
    return { png: data, size, scale: width / info.width };
  } catch (cause) {
    throw new InvalidImageError('The file is not a picture (PNG, JPEG or WebP), or it is damaged.', {
      cause,
    });
  }
}

function getBoundingBox(corners: Point[], scale: number): PixelBox {
  const xs = corners.map(([x]) => Math.round(x * scale));
  const ys = corners.map(([, y]) => Math.round(y * scale));
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}
