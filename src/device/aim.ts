import { contains, type Point, type Rect } from './geometry';

/** A code that the decoder read. Some decoders cannot tell where it was. */
export interface Sighting {
  code: string;
  centre: Point | null;
}

interface Track {
  seenAt: number;
  inFrame: boolean;
  rest: { centre: Point | null; since: number };
  reported: boolean;
}

// Decoders miss frames, and Android names one code a frame, so a code outlasts its last sighting.
const IN_FRAME_MS = 300;
const IN_VIEW_MS = 1000;

// A sweep carries a sheet's labels through the frame one by one, so only a label at rest counts.
const REST_ALONE_MS = 100;
const REST_AMONG_OTHERS_MS = 500;
const REST_RADIUS_POINTS = 32;

const hasMoved = (from: Point | null, to: Point | null): boolean =>
  from !== null && to !== null && Math.hypot(to.x - from.x, to.y - from.y) > REST_RADIUS_POINTS;

/** Decides, from all that the camera reads over time, which label the user means to scan. */
export class Aim {
  private readonly tracks = new Map<string, Track>();

  /** Call it with no sightings too: that is how a label is known to have left. */
  look(
    sightings: readonly Sighting[],
    frame: Rect | undefined,
    now: number,
  ): { code: string | null; crowded: boolean } {
    for (const sighting of sightings) this.follow(sighting, frame, now);
    for (const [code, track] of this.tracks) {
      if (now - track.seenAt > IN_VIEW_MS) this.tracks.delete(code);
    }

    const [aimed, another] = [...this.tracks].filter(
      ([, track]) => track.inFrame && now - track.seenAt <= IN_FRAME_MS,
    );
    if (!aimed || another) return { code: null, crowded: another !== undefined };

    const [code, track] = aimed;
    const restNeeded = this.tracks.size > 1 ? REST_AMONG_OTHERS_MS : REST_ALONE_MS;
    const due = !track.reported && track.seenAt - this.aloneSince(track) >= restNeeded;
    track.reported ||= due;
    return { code: due ? code : null, crowded: false };
  }

  private follow({ code, centre }: Sighting, frame: Rect | undefined, now: number): void {
    const before = this.tracks.get(code);
    const resting = before?.inFrame && !hasMoved(before.rest.centre, centre);
    this.tracks.set(code, {
      seenAt: now,
      inFrame: !frame || !centre || contains(frame, centre),
      rest: resting ? before.rest : { centre, since: now },
      reported: before?.reported ?? false,
    });
  }

  /** Time at rest counts only from when the label had the frame to itself. */
  private aloneSince(track: Track): number {
    const rivals = [...this.tracks.values()].filter((other) => other !== track && other.inFrame);
    return Math.max(track.rest.since, ...rivals.map((rival) => rival.seenAt));
  }
}
