import { Column, Entity } from 'typeorm';
import { Placed } from './placed';

@Entity('trading_sessions')
export class TradingSessionEntity extends Placed {
  @Column('uuid', { nullable: true }) pitchId: string | null;
  @Column('uuid', { nullable: true }) seriesId: string | null;
  @Column('timestamptz') startsAt: Date;
  @Column('timestamptz') endsAt: Date;
  @Column('boolean') acceptingOrders: boolean;
  @Column('timestamptz', { nullable: true }) cancelledAt: Date | null;
}
