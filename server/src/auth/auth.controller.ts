import { Body, Controller, Post } from '@nestjs/common';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import { AuthService } from './auth.service';
import { CodeRequestDto, SignInDto } from './dto/sign-in.dto';

@Access('device')
@Controller('v1/auth')
export class AuthController {
  constructor(private readonly auth: AuthService) {}

  @Post('code')
  sendCode(@CurrentCaller() caller: Caller, @Body() { email }: CodeRequestDto) {
    return this.auth.sendCode(caller, email);
  }

  @Post('sign-in')
  signIn(@CurrentCaller() caller: Caller, @Body() request: SignInDto) {
    return this.auth.signIn(caller, request);
  }

  @Access('signed-in')
  @Post('sign-out')
  signOut(@CurrentCaller() caller: Caller) {
    return this.auth.signOut(caller);
  }
}
