/** Hermes rehashes a growing `Map` in one step, which takes over two frames at 130,000 keys. */
const MAX_SEGMENT_SIZE = 30_000;

/** A map that grows by adding segments, so that no insertion is slow. Values are never undefined. */
export class SegmentedMap<Value> {
  private readonly segments = [new Map<string, Value>()];

  constructor(private readonly maxSegmentSize = MAX_SEGMENT_SIZE) {}

  getValue(key: string): Value | undefined {
    return this.findSegment(key).get(key);
  }

  setValue(key: string, value: Value): void {
    const segment = this.findSegment(key).set(key, value);
    const isLastSegmentFull =
      segment.size === this.maxSegmentSize && segment === this.segments[this.segments.length - 1];
    if (isLastSegmentFull) this.segments.push(new Map());
  }

  /** The segment that has `key`, or else the last one. */
  private findSegment(key: string): Map<string, Value> {
    const { segments } = this;
    let index = 0;
    while (index < segments.length - 1 && !segments[index]!.has(key)) index++;
    return segments[index]!;
  }
}
