import { Module } from '@nestjs/common';
import { GeocodeModule } from '../geocode/geocode.module';
import { ProfileController } from './profile.controller';
import { ProfileService } from './profile.service';

@Module({ imports: [GeocodeModule], controllers: [ProfileController], providers: [ProfileService] })
export class UsersModule {}
