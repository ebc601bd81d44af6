import type { Settings } from "../settings";
import type { Log } from "./log";

export interface Mail {
  send(message: { to: string; subject: string; text: string }): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

/** With no mail server, the operator reads the message in the log. */
export function createMail({ smtp }: Settings, log: Log): Mail {
  if (!smtp) {
    // Whatever LOG_LEVEL says, since nobody could sign in without it.
    const outbox = log.child({}, { level: "warn" });
    return {
      async send({ to, subject }) {
        outbox.warn({ to }, `SMTP_URL is not set, so not mailed: ${subject}`);
      },
    };
  }
  return {
    async send({ to, ...message }) {
      const { default: nodemailer } = await import("nodemailer");
      await nodemailer
        .createTransport({
          url: smtp.url,
          connectionTimeout: SMTP_TIMEOUT_MS,
          greetingTimeout: SMTP_TIMEOUT_MS,
          socketTimeout: SMTP_TIMEOUT_MS,
        })
        .sendMail({
          from: smtp.from,
          to: { name: "", address: to },
          ...message,
        });
    },
  };
}
