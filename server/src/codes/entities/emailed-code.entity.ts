import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('emailed_codes')
export class EmailedCode {
  @PrimaryColumn('text') subjectHash: string;
  @Column('text') codeHash: string;
  @Column('integer') triesLeft: number;
  @Column('timestamptz') expiresAt: Date;
}
