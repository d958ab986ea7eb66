import type { Point } from '@trundle/shared/distance';
import { isValid, toNormalised } from 'postcode';
import proj4 from 'proj4';

export interface PostcodeRow {
  postcode: string;
  /** Null for one that is left out: terminated, unplaced or Northern Irish. */
  point: Point | null;
}

export interface Layout {
  width: number;
  postcodeColumn: number;
  place(cells: string[]): Point | null;
}

// EPSG:27700, with Ordnance Survey's seven-parameter shift to WGS84: good to about 5 metres.
const nationalGrid = proj4(
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy +units=m ' +
    '+towgs84=446.448,-125.157,542.06,0.1502,0.247,0.8421,-20.4894',
  'WGS84',
);

function numberIn(column: string, form: RegExp, cell = ''): number {
  if (!form.test(cell.trim())) throw new Error(`"${cell}" is not a valid ${column}`);
  return Number(cell);
}

const METRES = /^\d+(\.0{1,2})?$/;
const DEGREES = /^-?\d*\.?\d+(e[-+]?\d+)?$/i;
const ONS_UNPLACED_LAT = 99.999999;

const CODE_POINT: Layout = {
  width: 10,
  postcodeColumn: 0,
  place(cells) {
    const grid = {
      x: numberIn('easting', METRES, cells[2]),
      y: numberIn('northing', METRES, cells[3]),
    };
    if (grid.x === 0 && grid.y === 0) return null;
    const { x, y } = nationalGrid.forward(grid);
    return { lat: y, lng: x };
  },
};

/** The ONS has renamed and moved most columns over the years, but never renamed these four. */
function onsLayout(header: string[]): Layout {
  const column = (name: string) => {
    if (!header.includes(name)) throw new Error(`the heading has no "${name}" column`);
    return header.indexOf(name);
  };
  const at = { ended: column('doterm'), lat: column('lat'), lng: column('long') };
  return {
    width: header.length,
    postcodeColumn: column('pcds'),
    place(cells) {
      const ended = cells[at.ended]?.trim();
      if (ended && numberIn('termination date', /^\d{6}(\.0+)?$/, ended)) return null;
      const lat = numberIn('latitude', DEGREES, cells[at.lat]);
      return lat >= ONS_UNPLACED_LAT
        ? null
        : { lat, lng: numberIn('longitude', DEGREES, cells[at.lng]) };
    },
  };
}

/** Tells the layout from a file's first row. Code-Point Open's headings come in a file apart. */
export function layoutOf(firstRow: string[]): Layout {
  const header = firstRow.map(cell => cell.trim().toLowerCase());
  if (header.includes('pcds')) return onsLayout(header);
  if (isValid(header[0] ?? '') || isHeading(CODE_POINT, header)) return CODE_POINT;
  throw new Error('expected a Code-Point Open row or ONS Postcode Directory heading');
}

export const isHeading = ({ postcodeColumn }: Layout, cells: string[]) =>
  /^\s*(pcds|pc|postcode)\s*$/i.test(cells[postcodeColumn] ?? '');

const inBritain = ({ lat, lng }: Point) => lat > 49 && lat < 61 && lng > -9 && lng < 2;

export function readRow(layout: Layout, cells: string[]): PostcodeRow {
  if (cells.length < layout.width || cells.slice(layout.width).some(Boolean))
    throw new Error(`expected ${layout.width} columns but found ${cells.length}`);
  const given = cells[layout.postcodeColumn] ?? '';
  const postcode = toNormalised(given.trim());
  // The directory keeps long-dead codes of older forms, such as NPT 0AD, so those may be left out.
  // Northern Ireland's need a licence of their own.
  const point = postcode?.startsWith('BT') ? null : layout.place(cells);
  if (point && !postcode) throw new Error(`"${given}" is not a postcode`);
  if (point && !inBritain(point)) throw new Error(`${postcode} is placed outside Great Britain`);
  return { postcode: postcode ?? given, point };
}
