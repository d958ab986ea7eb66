import { Body, Controller, Get, Patch } from '@nestjs/common';
import { Access } from '../access/access.decorator';
import { UserId } from '../access/caller';
import { ProfileEditDto } from './dto/profile-edit.dto';
import { ProfileService } from './profile.service';

@Access('signed-in')
@Controller('v1/profile')
export class ProfileController {
  constructor(private readonly profiles: ProfileService) {}

  @Get()
  read(@UserId() userId: string) {
    return this.profiles.read(userId);
  }

  @Patch()
  edit(@UserId() userId: string, @Body() edit: ProfileEditDto) {
    return this.profiles.edit(userId, edit);
  }
}
