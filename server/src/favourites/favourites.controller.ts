import { Body, Controller, Delete, Get, Put } from '@nestjs/common';
import { Access } from '../access/access.decorator';
import { UserId } from '../access/caller';
import { IdParam } from '../common/id-param.decorator';
import { SerialisedJson } from '../common/serialised-json';
import { FavouriteEditDto } from './dto/favourite-edit.dto';
import { FavouritesService } from './favourites.service';

@Access('signed-in')
@Controller('v1/favourites')
export class FavouritesController {
  constructor(private readonly favourites: FavouritesService) {}

  @Get()
  @SerialisedJson()
  listFavourites(@UserId() userId: string) {
    return this.favourites.getListJson(userId);
  }

  @Put(':id')
  save(@UserId() userId: string, @IdParam() vendorId: string, @Body() edit: FavouriteEditDto) {
    return this.favourites.save(userId, vendorId, edit);
  }

  @Delete(':id')
  remove(@UserId() userId: string, @IdParam() vendorId: string) {
    return this.favourites.remove(userId, vendorId);
  }
}
