import { Entity } from 'typeorm';
import { Placed } from './placed';

@Entity('pitches')
export class PitchEntity extends Placed {}
