import { getKmPerDegreeLng, KM_PER_DEGREE_LAT, type Point } from '@trundle/shared/distance';
import { getPointBounds, UNITS_PER_DEGREE, type Bounds } from './bounds';

const EDGES_PER_ITEM = 4;

/** Items by id. Their bounds are also stored contiguously, so a scan loads only the items nearby. */
export class SpatialMap<Item extends Bounds & { id: string }> {
  private readonly items: Item[] = [];
  private readonly indexById = new Map<string, number>();
  /** South, north, west and east for each of `items`. */
  private readonly edges: number[] = [];

  constructor(items: Item[] = []) {
    for (const item of items) this.set(item);
  }

  get(id: string): Item | undefined {
    const index = this.indexById.get(id);
    return index === undefined ? undefined : this.items[index];
  }

  set(item: Item) {
    this.writeItem(this.indexById.get(item.id) ?? this.items.length, item);
  }

  delete(id: string) {
    const index = this.indexById.get(id);
    const lastItem = this.items.at(-1);
    if (index === undefined || !lastItem) return;
    this.writeItem(index, lastItem);
    this.indexById.delete(id);
    this.items.length -= 1;
    this.edges.length -= EDGES_PER_ITEM;
  }

  /**
   * Visits each item that may have a point within `radiusKm` of `centre`. No such point is nearer
   * than `minDistanceKm`, which uses the shortest degree of longitude inside the radius.
   */
  forEachNear(centre: Point, radiusKm: number, visit: (item: Item, minDistanceKm: number) => void) {
    const polewardLat = Math.min(Math.abs(centre.lat) + radiusKm / KM_PER_DEGREE_LAT, 90);
    const kmPerLatUnit = KM_PER_DEGREE_LAT / UNITS_PER_DEGREE;
    const kmPerLngUnit = getKmPerDegreeLng(polewardLat) / UNITS_PER_DEGREE;
    const { south, north, west, east } = getPointBounds([centre]);

    for (let index = 0; index < this.items.length; index++) {
      const offset = index * EDGES_PER_ITEM;
      const latGapKm = this.getGap(offset, south, north) * kmPerLatUnit;
      if (latGapKm > radiusKm) continue;
      const lngGapKm = this.getGap(offset + 2, west, east) * kmPerLngUnit;
      const minDistanceKm = Math.sqrt(latGapKm * latGapKm + lngGapKm * lngGapKm);
      if (minDistanceKm <= radiusKm) visit(this.items[index] as Item, minDistanceKm);
    }
  }

  /** The gap between the pair of edges at `offset` and the range from `min` to `max`. */
  private getGap(offset: number, min: number, max: number): number {
    const lowEdge = this.edges[offset] as number;
    const highEdge = this.edges[offset + 1] as number;
    return Math.max(lowEdge - max, min - highEdge, 0);
  }

  private writeItem(index: number, item: Item) {
    const { id, south, north, west, east } = item;
    this.items[index] = item;
    this.indexById.set(id, index);
    this.edges.splice(index * EDGES_PER_ITEM, EDGES_PER_ITEM, south, north, west, east);
  }
}
