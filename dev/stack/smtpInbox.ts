import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { listenOnPort } from "./prerequisites";

export interface ReceivedMail {
  recipient: string;
  subject: string;
  text: string;
  html: string;
  /** Null in any mail but a sign-in mail. */
  signInCode: string | null;
}

/** A real SMTP listener on loopback. A mail that `onMail` throws on is refused. */
export async function startSmtpInbox(onMail: (mail: ReceivedMail) => void) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      simpleParser(stream)
        .then(({ subject = "", text = "", html }) =>
          onMail({
            recipient: session.envelope.rcptTo[0]!.address,
            subject,
            text,
            html: html || "",
            signInCode: /(?<!\S)\d{6}\b/.exec(text)?.[0] ?? null,
          }),
        )
        .then(() => callback(), callback);
    },
  });
  smtpServer.on("error", (error) =>
    console.error(`SMTP inbox: ${error.message}`),
  );
  const port = await listenOnPort(smtpServer.server);
  return {
    url: `smtp://127.0.0.1:${port}`,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
