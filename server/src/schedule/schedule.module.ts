import { Module } from '@nestjs/common';
import { GeocodeModule } from '../geocode/geocode.module';
import { OrdersModule } from '../orders/orders.module';
import { OwnSessionsController } from './own-sessions.controller';
import { OwnSessionsService } from './own-sessions.service';
import { PitchesController } from './pitches.controller';
import { PitchesService } from './pitches.service';
import { SessionEditorService } from './session-editor.service';

/** Where and when a trader trades. */
@Module({
  imports: [GeocodeModule, OrdersModule],
  controllers: [PitchesController, OwnSessionsController],
  providers: [PitchesService, OwnSessionsService, SessionEditorService],
})
export class ScheduleModule {}
