import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A device is signed in to one account at most. */
@Entity('auth_sessions')
export class AuthSession {
  @PrimaryColumn('text') deviceHash: string;
  @Column('text') tokenHash: string;
  @Column('uuid') userId: string;
  @Column('timestamptz') createdAt: Date;
}
