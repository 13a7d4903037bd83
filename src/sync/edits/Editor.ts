import { timestamp, type Environment } from '../environment';
import { sameJson } from '../memo';
import type { Outbox } from '../outbox/Outbox';
import { titleOf } from '../outbox/write';
import type { Rows, Subject, Whole } from '../records';
import { oneAtATime } from '../storage/oneAtATime';
import type { Views } from '../Views';
import type { ChangeKind, CreateKind, EditInput, EditKind, Scene } from './define';
import { seenOf } from './fields';

/** Queues edits. Each resolves once it is on the disk, with the record as the user now knows it. */
export class Editor {
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly env: Environment,
    private readonly outbox: Outbox,
    private readonly views: Views,
  ) {}

  async create<S extends Subject, Input extends EditInput, Typed>(
    kind: CreateKind<S, Input, Typed>,
    typed: NoInfer<Typed>,
  ): Promise<Whole<S>> {
    const input = kind.input.parse(typed);
    const scene = this.views.sceneOf(this.env.device.newId(), timestamp(this.env.clock));
    const record = kind.build(input, scene);
    await this.queue(kind, record, input, scene);
    return record;
  }

  /** `opened` is the record that the user started from, however much newer the cache is by now. */
  async change<S extends Subject, Input extends EditInput, Typed, Opened extends Rows[S]>(
    kind: ChangeKind<S, Input, Typed>,
    opened: Opened,
    typed: NoInfer<Typed>,
  ): Promise<Opened> {
    const input = kind.input.parse(typed);
    const before = new Map(Object.entries(opened));
    for (const [field, value] of Object.entries(input)) {
      const unchanged = kind.patches && sameJson(value, before.get(field));
      if (value === undefined || unchanged) delete input[field];
    }
    if (kind.patches && Object.keys(input).length === 0) return opened;

    const scene = this.views.sceneOf(opened.id, timestamp(this.env.clock));
    const record = { ...opened, ...kind.change(opened, input, scene) };
    kind.outcome?.parse(record);
    await this.queue(kind, record, input, scene, seenOf(opened));
    return record;
  }

  private queue<S extends Subject>(
    kind: EditKind<S>,
    record: Rows[S],
    input: EditInput,
    { recordId, at }: Scene,
    seen: EditInput = {},
  ): Promise<void> {
    const { subject, name } = kind;
    const edit = { subject, kind: name, recordId, input, seen, at, version: record.version };
    return this.inTurn(() =>
      this.outbox.addEdit({ ...edit, title: titleOf(record) }, kind.needs?.(input)),
    );
  }
}
