import { useImperativeHandle, useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCameraLayout } from '../../../src/screens/Camera/useCameraLayout';
import type { CameraFeedProps } from '../../fakes/createFakeCamera';
import { listTableTiles, READINGS } from '../../fakes/readings';
import { IS_VISION_REAL } from '../relayMode';
import { drawTable, type TableScene } from './drawTable';
import './TableFeed.css';

const PORTRAIT_NOTICE_OFFSET = 68;

/** Like a phone's camera, the worker produces the JPEG off the app's thread. */
async function capturePhoto(scene: TableScene): Promise<ArrayBuffer> {
  const worker = new Worker(new URL('./photoWorker.ts', import.meta.url), { type: 'module' });
  const photo = await new Promise<Blob>((resolve, reject) => {
    worker.onmessage = ({ data }) => resolve(data);
    worker.onerror = reject;
    worker.postMessage(scene);
  }).finally(() => worker.terminate());
  return photo.arrayBuffer();
}

/** Shows the scenario's hand on a table. A capture is a real JPEG of that picture. */
export default function TableFeed({ ref, isTorchOn, scenario }: CameraFeedProps): ReactElement {
  const layout = useCameraLayout();
  const { top } = useSafeAreaInsets();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const { width, height } = layout.previewSize;
  const isReadingReal = scenario.relay === 'real' && IS_VISION_REAL;
  // The real relay's fake vision service always reports the `correct` hand.
  const readingId = scenario.relay === 'real' && !IS_VISION_REAL ? 'correct' : scenario.reading;

  const scene = useMemo(
    () => ({ tiles: listTableTiles(READINGS[readingId]), layout, isTorchOn }),
    [readingId, layout, isTorchOn],
  );

  useLayoutEffect(() => drawTable(canvasRef.current!.getContext('2d')!, scene), [scene]);

  useImperativeHandle(ref, () => ({ capturePhoto: () => capturePhoto(scene) }));

  return (
    <div className="table-feed">
      <canvas
        ref={canvasRef}
        width={Math.round(width * devicePixelRatio)}
        height={Math.round(height * devicePixelRatio)}
      />
      <p style={layout.isLandscape ? undefined : { top: top + PORTRAIT_NOTICE_OFFSET }}>
        {isReadingReal
          ? 'Preview: the camera is simulated; a real service reads this picture'
          : 'Preview: the camera and the reading are simulated'}
      </p>
    </div>
  );
}
