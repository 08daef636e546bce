export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message. */
  sendMessage(message: MailMessage): Promise<void>;
}
