import { useEffect, useState } from 'react';

/** Returns the `detail` of the latest `eventName` event that the app has dispatched. */
export function useAppEvent<Name extends 'scenariochange' | 'orientationlock'>(
  eventName: Name,
  initialDetail: WindowEventMap[Name]['detail'],
): WindowEventMap[Name]['detail'] {
  const [detail, setDetail] = useState(initialDetail);

  useEffect(() => {
    const handleEvent = (event: WindowEventMap[Name]): void => setDetail(event.detail);
    window.addEventListener(eventName, handleEvent);
    return () => window.removeEventListener(eventName, handleEvent);
  }, [eventName]);

  return detail;
}
