import { type ComponentType, createContext } from 'react';
import type { ChartProps } from '../../ports/chart';
import { useRequiredContext } from './use-required-context';

export const ChartContext = createContext<ComponentType<ChartProps> | null>(null);

/** The component is lazy, so render it inside `Suspense`. */
export function useChart(): ComponentType<ChartProps> {
  return useRequiredContext(ChartContext, 'ChartContext');
}
