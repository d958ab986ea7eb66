import type { Confirmable, PageQuery } from '@trundle/shared/api/common';
import type { Point } from '@trundle/shared/distance';
import { FIELDS } from '@trundle/shared/fields';
import { text } from '@trundle/shared/fields/text';
import { LIMITS } from '@trundle/shared/limits';
import { Flag, Optional, Rule } from './dto';

export class PageQueryDto implements PageQuery {
  @Optional() @Rule(text({ max: LIMITS.cursor })) cursor?: string;
}

export class ConfirmableDto implements Confirmable {
  @Optional() @Flag() confirmed?: boolean;
}

export class PointDto implements Point {
  @Rule(FIELDS.lat) lat: number;
  @Rule(FIELDS.lng) lng: number;
}
