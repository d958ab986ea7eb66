import { Column, CreateDateColumn, PrimaryGeneratedColumn } from 'typeorm';

/** A session keeps its own copy of these, so that it outlives its saved pitch. */
export abstract class Placed {
  @PrimaryGeneratedColumn('uuid') id: string;
  @Column('uuid') vendorId: string;
  @Column('text') placeLabel: string;
  @Column('text', { nullable: true }) postcode: string | null;
  @Column('double precision') lat: number;
  @Column('double precision') lng: number;
  @CreateDateColumn({ type: 'timestamptz' }) createdAt: Date;
}
