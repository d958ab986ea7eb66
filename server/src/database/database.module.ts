import { Global, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Settings } from '../settings/settings';
import { Database } from './database.service';
import { openDataSource } from './open-data-source';

@Global()
@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [Settings],
      useFactory: ({ databaseUrl, poolSize }: Settings) => ({
        type: 'postgres',
        url: databaseUrl,
        poolSize,
        toRetry: () => false,
      }),
      dataSourceFactory: openDataSource,
    }),
  ],
  providers: [Database],
  exports: [Database],
})
export class DatabaseModule {}
