import { useImperativeHandle, useLayoutEffect, useRef, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_PHOTO_SIDE_PIXELS, PHOTO_CONTENT_TYPE } from '../../../src/protocol/scan';
import { useCameraLayout } from '../../../src/screens/Camera/useCameraLayout';
import type { CameraFeedProps } from '../../fakes/createFakeCamera';
import { listTableTiles, READINGS } from '../../fakes/readings';
import { IS_VISION_REAL } from '../relayMode';
import { drawTable } from './drawTable';
import './TableFeed.css';

const JPEG_QUALITY = 0.85;
const PORTRAIT_NOTICE_OFFSET = 68;

async function encodeJpeg(canvas: HTMLCanvasElement): Promise<ArrayBuffer> {
  const response = await fetch(canvas.toDataURL(PHOTO_CONTENT_TYPE, JPEG_QUALITY));
  return response.arrayBuffer();
}

/** Shows the scenario's hand on a table. A capture is a real JPEG of that picture. */
export default function TableFeed({ ref, isTorchOn, scenario }: CameraFeedProps): ReactElement {
  const layout = useCameraLayout();
  const { top } = useSafeAreaInsets();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const { width, height } = layout.previewSize;
  const scale = MAX_PHOTO_SIDE_PIXELS / Math.max(width, height);
  const isReadingReal = scenario.relay === 'real' && IS_VISION_REAL;
  // The real relay's fake vision service always reports the `correct` hand.
  const readingId = scenario.relay === 'real' && !IS_VISION_REAL ? 'correct' : scenario.reading;

  useLayoutEffect(() => {
    drawTable(canvasRef.current!, listTableTiles(READINGS[readingId]), layout, isTorchOn);
  }, [readingId, layout, isTorchOn]);

  useImperativeHandle(ref, () => ({ capturePhoto: () => encodeJpeg(canvasRef.current!) }));

  return (
    <div className="table-feed">
      <canvas
        ref={canvasRef}
        width={Math.round(width * scale)}
        height={Math.round(height * scale)}
      />
      <p style={layout.isLandscape ? undefined : { top: top + PORTRAIT_NOTICE_OFFSET }}>
        {isReadingReal
          ? 'Preview: the camera is simulated; a real service reads this picture'
          : 'Preview: the camera and the reading are simulated'}
      </p>
    </div>
  );
}
