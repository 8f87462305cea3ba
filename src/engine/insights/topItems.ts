/** Keeps the `capacity` ids with the greatest positive weights. Of equal ones, the earliest. */
export class TopItems {
  /** Greatest weight first. */
  readonly ids: number[] = [];
  private readonly weights: number[] = [];
  private minWeight = 0;

  constructor(private readonly capacity: number) {}

  offerItem(id: number, weight: number): void {
    if (weight <= this.minWeight) return;
    const { ids, weights, capacity } = this;
    let index = weights.length;
    while (index > 0 && weights[index - 1]! < weight) index--;
    ids.splice(index, 0, id);
    weights.splice(index, 0, weight);
    if (ids.length < capacity) return;
    ids.length = weights.length = capacity;
    this.minWeight = weights[capacity - 1]!;
  }
}
