import { type PointerEvent, useCallback, useRef } from 'react';
import type { Point, Size } from '../../reader-host/protocol';
import { usePhone, usePhoneState } from '../phone-context';

const TOUCH_SLOP_PX = 8;

/** Applies until the core answers, and when there is no core. */
const UNPLACED_STYLE = { right: 0, top: '11%' };

interface Gesture {
  pointerStart: Point;
  bubbleStart: Point;
  isDrag: boolean;
}

/** Reports the bubble's size and drags to the core, which decides its position. */
export function useBubblePlacement(onTap: () => void) {
  const { core } = usePhone();
  const position = usePhoneState((state) => state.bubblePosition);
  const gestureRef = useRef<Gesture | null>(null);

  const ref = useCallback(
    (bubble: HTMLElement) => {
      const screen = bubble.parentElement ?? document.body;
      const observer = new ResizeObserver(() =>
        core.sendCommand({ type: 'measureBubble', bubble: getSize(bubble), screen: getSize(screen) }),
      );
      observer.observe(bubble);
      observer.observe(screen);
      return () => observer.disconnect();
    },
    [core],
  );

  const gestureHandlers = {
    onPointerDown({ clientX, clientY, currentTarget, pointerId }: PointerEvent): void {
      currentTarget.setPointerCapture(pointerId);
      gestureRef.current = position && {
        pointerStart: { x: clientX, y: clientY },
        bubbleStart: position,
        isDrag: false,
      };
    },
    onPointerMove({ clientX, clientY, currentTarget, pointerId }: PointerEvent): void {
      const gesture = gestureRef.current;
      if (!gesture || !currentTarget.hasPointerCapture(pointerId)) return;
      const deltaX = Math.round(clientX - gesture.pointerStart.x);
      const deltaY = Math.round(clientY - gesture.pointerStart.y);
      gesture.isDrag ||= Math.hypot(deltaX, deltaY) > TOUCH_SLOP_PX;
      if (!gesture.isDrag) return;
      const { x, y } = gesture.bubbleStart;
      core.sendCommand({ type: 'dragBubble', topLeft: { x: x + deltaX, y: y + deltaY } });
    },
    onClick(): void {
      if (!gestureRef.current?.isDrag) onTap();
      gestureRef.current = null;
    },
  };

  const style = position ? { left: position.x, top: position.y } : UNPLACED_STYLE;
  return { ref, style, gestureHandlers };
}

function getSize({ offsetWidth, offsetHeight }: HTMLElement): Size {
  return { width: offsetWidth, height: offsetHeight };
}
