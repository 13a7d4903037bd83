import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { DropTarget } from '../../../../domain/schedule/drop';
import type { Trip } from '../../../../domain/schedule/trips';
import { contains, type Point, type Rect, type Size } from '../../../device/geometry';

/** Both points are from the zone's top left corner, and `from` includes how far it was scrolled. */
export interface Hover {
  trip: Trip;
  from: Point;
  at: Point;
  size: Size;
}

export interface DropZone {
  view: RefObject<View | null>;
  targetOf(hover: Hover): DropTarget | null;
  scrollBy(distance: Point): void;
  scrolled: SharedValue<number>;
}

export interface DragState {
  trip: Trip | null;
  target: DropTarget | null;
}

const EDGE = 64;
const POINTS_PER_MS = 0.8;
/** So that crossing an edge on the way in scrolls nothing. */
const DWELL_MS = 250;
const LONGEST_FRAME_MS = 50;

const within = (rect: Rect, { x, y }: Point): Point => ({ x: x - rect.x, y: y - rect.y });
const depth = (fromEdge: number) => Math.min(Math.max(1 - fromEdge / EDGE, 0), 1);
const pull = (at: number, length: number) => depth(length - at) - depth(at);

/** Follows a lifted card. React hears of it only when the target changes, not on every frame. */
export class Drag {
  readonly store = createStore<DragState>(() => ({ trip: null, target: null }));
  private readonly zones = new Map<DropZone, { rect: Rect; from: Point } | null>();
  private onDrop?: (trip: Trip, target: DropTarget) => void;
  private visited?: { zone: DropZone; rect: Rect };
  private frame: number | null = null;

  /** The pointer is in window coordinates, and the gesture moves it on the UI thread. */
  constructor(readonly pointer: SharedValue<Point>) {}

  /** Also true for the click that a browser sends right after a drop. */
  get isBusy(): boolean {
    return this.frame !== null;
  }

  addZone(zone: DropZone): () => void {
    this.zones.set(zone, null);
    return () => void this.zones.delete(zone);
  }

  listen(onDrop: (trip: Trip, target: DropTarget) => void): () => void {
    this.onDrop = onDrop;
    return () => this.release(null);
  }

  lift(trip: Trip, at: Point): void {
    if (this.isBusy) return;
    for (const zone of this.zones.keys()) {
      zone.view.current?.measureInWindow((x, y, width, height) => {
        const from = { x: at.x - x, y: at.y - y + zone.scrolled.get() };
        if (this.zones.has(zone)) this.zones.set(zone, { rect: { x, y, width, height }, from });
      });
    }
    this.visited = undefined;
    this.store.setState({ trip, target: null });
    this.follow(performance.now(), 0);
  }

  /** Null abandons the drag. */
  release(at: Point | null): void {
    const { trip } = this.store.getState();
    if (!trip) return;
    const target = at && this.targetAt(trip, at);
    if (this.frame !== null) cancelAnimationFrame(this.frame);
    this.frame = requestAnimationFrame(() => (this.frame = null));
    this.store.setState({ trip: null, target: null });
    if (target) this.onDrop?.(trip, target);
  }

  private follow(since: number, dwelt: number): void {
    this.frame = requestAnimationFrame(() => {
      const { trip, target: last } = this.store.getState();
      const at = this.pointer.get();
      const target = trip && this.targetAt(trip, at);
      if (!shallow(target, last)) this.store.setState({ target });

      const now = performance.now();
      const elapsed = Math.min(now - since, LONGEST_FRAME_MS);
      const atEdge = this.scrollAtEdge(at, dwelt > DWELL_MS ? elapsed * POINTS_PER_MS : 0);
      this.follow(now, atEdge ? dwelt + elapsed : 0);
    });
  }

  private targetAt(trip: Trip, at: Point): DropTarget | null {
    for (const [zone, measured] of this.zones) {
      if (!measured || !contains(measured.rect, at)) continue;
      const { rect, from } = measured;
      this.visited = { zone, rect };
      return zone.targetOf({ trip, from, at: within(rect, at), size: rect });
    }
    return null;
  }

  /** The last zone keeps scrolling for a pointer that overshoots it. */
  private scrollAtEdge(at: Point, distance: number): boolean {
    if (!this.visited) return false;
    const { zone, rect } = this.visited;
    const inside = within(rect, at);
    const [x, y] = [pull(inside.x, rect.width), pull(inside.y, rect.height)];
    if (x === 0 && y === 0) return false;
    zone.scrollBy({ x: x * distance, y: y * distance });
    return true;
  }
}
