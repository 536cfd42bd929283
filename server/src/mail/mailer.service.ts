import { Injectable } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { SECOND } from '../common/clock';
import { log } from '../common/log';
import { SetupError } from '../common/setup-error';
import { ServerConfig } from '../config/server-config';

/** Someone is waiting at the sign-in screen. */
const PATIENCE = 4 * SECOND;

/** Sends through the community's own mail server. */
@Injectable()
export class Mailer {
  private readonly transport?: ReturnType<typeof createTransport>;

  constructor({ smtpUrl, mailFrom }: ServerConfig) {
    if (!smtpUrl) return;
    if (!/^smtps?:\/\/./.test(smtpUrl) || !URL.canParse(smtpUrl) || !mailFrom) {
      throw new SetupError(
        'To send mail, set SMTP_URL (such as smtps://user:password@mail.example.org) and MAIL_FROM.',
      );
    }
    this.transport = createTransport(
      {
        url: smtpUrl,
        dnsTimeout: PATIENCE,
        connectionTimeout: PATIENCE,
        greetingTimeout: PATIENCE,
        socketTimeout: 2 * PATIENCE,
      },
      { from: mailFrom },
    );
  }

  get isSetUp(): boolean {
    return this.transport !== undefined;
  }

  /** Returns whether the mail server accepted it. */
  async send(address: string, subject: string, text: string): Promise<boolean> {
    try {
      return Boolean(await this.transport?.sendMail({ to: { name: '', address }, subject, text }));
    } catch (error) {
      log.error({ err: error }, 'could not send mail');
      return false;
    }
  }
}
