import { Module } from '@nestjs/common';
import { Mailer } from '../mail/mailer.service';
import { AuthController } from './auth.controller';
import { FailureLimit } from './failure-limit.service';
import { SignIn } from './sign-in.service';

@Module({ controllers: [AuthController], providers: [FailureLimit, Mailer, SignIn] })
export class AuthModule {}
