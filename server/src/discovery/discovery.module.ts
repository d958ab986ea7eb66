import { Module } from '@nestjs/common';
import { DiscoveryController } from './discovery.controller';
import { DiscoveryService } from './discovery.service';
import { VendorIndexService } from './vendor-index.service';

@Module({ controllers: [DiscoveryController], providers: [DiscoveryService, VendorIndexService] })
export class DiscoveryModule {}
