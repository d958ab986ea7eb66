import { Module } from '@nestjs/common';
import { DiscoveryController } from './discovery.controller';
import { DiscoveryService } from './discovery.service';
import { RankingService } from './ranking.service';

@Module({ controllers: [DiscoveryController], providers: [DiscoveryService, RankingService] })
export class DiscoveryModule {}
