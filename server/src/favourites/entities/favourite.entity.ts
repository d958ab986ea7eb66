import { Column, CreateDateColumn, Entity, PrimaryColumn } from 'typeorm';

@Entity('favourites')
export class FavouriteEntity {
  @PrimaryColumn('uuid') userId: string;
  @PrimaryColumn('uuid') vendorId: string;
  @Column('boolean') muted: boolean;
  @CreateDateColumn({ type: 'timestamptz' }) createdAt: Date;
}
