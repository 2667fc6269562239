import { useLayoutEffect, useRef } from 'react';

interface BubbleFigureProps {
  text: string;
  fontSize: number;
  maxWidth: number;
}

/** Shrinks to `maxWidth` instead of wrapping. */
export function BubbleFigure({ text, fontSize, maxWidth }: BubbleFigureProps) {
  const ref = useRef<HTMLElement>(null);
  useLayoutEffect(() => {
    const figure = ref.current;
    if (!figure) return;
    figure.style.fontSize = `${fontSize}px`;
    figure.style.fontSize = `${fontSize * Math.min(1, maxWidth / figure.offsetWidth)}px`;
  });
  return (
    <b ref={ref} className="bubble-figure">
      {text}
    </b>
  );
}
