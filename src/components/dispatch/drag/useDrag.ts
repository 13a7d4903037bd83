import { createContext, useEffect, useEffectEvent, useRef } from 'react';
import type { View } from 'react-native';
import { useStore } from 'zustand';
import { useProvided } from '../../../context/useProvided';
import type { Drag, DragState, DropZone } from './Drag';

export const DragContext = createContext<Drag | null>(null);

export const useDrag = () => useProvided(DragContext, 'DragArea');

export const useDragState = <Part>(select: (state: DragState) => Part): Part =>
  useStore(useDrag().store, select);

/** Gives the ref for a view that cards can be dropped on. */
export function useDropZone(zone: Omit<DropZone, 'view'>) {
  const drag = useDrag();
  const { scrolled } = zone;
  const view = useRef<View>(null);
  const targetOf = useEffectEvent(zone.targetOf);
  const scrollBy = useEffectEvent(zone.scrollBy);
  useEffect(
    () =>
      drag.addZone({
        view,
        scrolled,
        targetOf: (hover) => targetOf(hover),
        scrollBy: (distance) => scrollBy(distance),
      }),
    [drag, scrolled],
  );
  return view;
}
