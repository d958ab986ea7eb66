import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Apple's token for a device. It is kept by device, not by account, since guests get pushes too. */
@Entity('push_tokens')
export class PushToken {
  @PrimaryColumn('text') deviceHash: string;
  @Column('text') token: string;
}
