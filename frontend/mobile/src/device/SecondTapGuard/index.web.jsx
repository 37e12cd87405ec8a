import { useEffect } from 'react';
import { isStrayTap } from '@/utils/doubleTap';

// In a browser a control is pressed by its click, which the responder system cannot take away.
export function SecondTapGuard({ screenKey, children }) {
  useEffect(() => {
    let lastTap = null;
    function judge(event) {
      const { pageX, pageY, timeStamp, target, detail } = event;
      // A key's click has no spot.
      if (detail === 0) return;
      const tap = { pageX, pageY, at: timeStamp, target, screen: screenKey() };
      if (!isStrayTap(tap, lastTap)) lastTap = tap;
      else {
        event.preventDefault();
        event.stopPropagation();
      }
    }
    document.addEventListener('click', judge, true);
    return () => document.removeEventListener('click', judge, true);
  }, [screenKey]);
  return children;
}
