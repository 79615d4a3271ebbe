import { useCallback, useState, type ReactElement, type Ref, type RefCallback } from 'react';

import './PhoneFrame.css';
import { useAppEvent } from './useAppEvent';

const PORTRAIT_SIZE = { width: 390, height: 844 };
const LANDSCAPE_SIZE = { width: 844, height: 390 };
/** The bezel and the space around it, on both sides together. */
const FRAME_MARGIN = 72;
// Read once: the app rewrites the query string, and a new `src` would reload the iframe.
const APP_URL = location.href;

type Size = typeof PORTRAIT_SIZE;

function useElementSize(): [RefCallback<HTMLElement>, Size] {
  const [size, setSize] = useState(PORTRAIT_SIZE);
  const observeElement = useCallback((element: HTMLElement) => {
    const observer = new ResizeObserver(([entry]) => setSize(entry.contentRect));
    observer.observe(element);
    return () => observer.disconnect();
  }, []);
  return [observeElement, size];
}

/** Follows the app's orientation lock. Without a lock, the Rotate button turns the phone. */
export default function PhoneFrame({
  iframeRef,
}: {
  iframeRef: Ref<HTMLIFrameElement>;
}): ReactElement {
  const orientationLock = useAppEvent('orientationlock', 'portrait');
  const [isHeldSideways, setIsHeldSideways] = useState(false);
  const [stageRef, stageSize] = useElementSize();

  const canRotate = orientationLock === 'none';
  const isLandscape = canRotate ? isHeldSideways : orientationLock === 'landscape';
  const screenSize = isLandscape ? LANDSCAPE_SIZE : PORTRAIT_SIZE;
  const scale = Math.min(
    1,
    stageSize.width / (screenSize.width + FRAME_MARGIN),
    stageSize.height / (screenSize.height + FRAME_MARGIN),
  );
  const hasSystemBars = orientationLock === 'portrait';

  return (
    <main ref={stageRef} className="stage">
      <div
        className={isLandscape ? 'phone landscape' : 'phone'}
        style={{ ...screenSize, transform: `scale(${scale})` }}
      >
        {hasSystemBars && (
          <div className="status-bar" aria-hidden>
            <span>9:41</span>
            <span className="sensor-housing" />
            <span className="battery" />
          </div>
        )}
        <iframe ref={iframeRef} title="Nanten" src={APP_URL} />
        {hasSystemBars && <div className="home-indicator" />}
      </div>
      {canRotate && (
        <button className="rotate-button" onClick={() => setIsHeldSideways(!isHeldSideways)}>
          Rotate the phone
        </button>
      )}
    </main>
  );
}
