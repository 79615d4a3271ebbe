import {
  MAX_PHOTO_SIDE_PIXELS,
  PHOTO_CONTENT_TYPE,
  PHOTO_JPEG_QUALITY,
} from '../../../src/protocol/scan';
import { drawTable, type TableScene } from './drawTable';

function encodePhoto(scene: TableScene): Promise<Blob> {
  const { width, height } = scene.layout.previewSize;
  const scale = MAX_PHOTO_SIDE_PIXELS / Math.max(width, height);
  const canvas = new OffscreenCanvas(Math.round(width * scale), Math.round(height * scale));
  drawTable(canvas.getContext('2d')!, scene);
  return canvas.convertToBlob({ type: PHOTO_CONTENT_TYPE, quality: PHOTO_JPEG_QUALITY / 100 });
}

// reportError raises the Worker's error event, which an unhandled rejection does not.
self.onmessage = ({ data }: MessageEvent<TableScene>) =>
  encodePhoto(data).then(photo => self.postMessage(photo), reportError);
