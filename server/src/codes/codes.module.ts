import { Global, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { EmailedCodes } from './emailed-codes.service';
import { EmailedCode } from './entities/emailed-code.entity';

@Global()
@Module({
  imports: [TypeOrmModule.forFeature([EmailedCode])],
  providers: [EmailedCodes],
  exports: [EmailedCodes],
})
export class CodesModule {}
