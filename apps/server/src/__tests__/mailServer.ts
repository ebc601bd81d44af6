import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback, which refuses mail for "bounce@…". */
export async function startMailServer() {
  const messages: { to: string[]; raw: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      password === "p@ss"
        ? done(null, { user: username })
        : done(new Error("Wrong password")),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith("bounce@") ? new Error("No such user") : null),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      messages.push({ to, raw: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  return {
    env: {
      SMTP_URL: `smtp://mixver:p%40ss@127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: "Studio <studio@example.com>",
    },
    messages,
    lastCode: () => /code is (\d{6})/.exec(messages.at(-1)!.raw)![1],
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
