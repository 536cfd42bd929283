import { Module } from '@nestjs/common';
import { Conversations } from './conversations.service';
import { MessagesController } from './messages.controller';
import { Messages } from './messages.service';

@Module({ controllers: [MessagesController], providers: [Conversations, Messages] })
export class MessagesModule {}
