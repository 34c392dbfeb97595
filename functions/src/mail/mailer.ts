export interface Mail {
  /** One address that emailSchema has accepted. */
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted `mail`. Rejects with an ApiError. */
  sendMail(mail: Mail): Promise<void>;
}
