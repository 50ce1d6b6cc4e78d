/** What nodemailer says of a failure: its kind, the SMTP command that met it, and the mail server's reply. */
export interface MailError {
  code?: string;
  command?: string;
  responseCode?: number;
  response?: string;
  /** The whole message had gone to the mail server. */
  transmitted?: boolean;
}

interface MailFault {
  /** This message is not tried again. */
  final: boolean;
  /** Every other message would meet it too. */
  general: boolean;
  /** What she is told, once the message is handed to her. */
  problem: string;
}

/** "Authentication required" and "relaying denied" come at the recipient, but are about the sender. */
const ABOUT_THE_SENDER = /^530|^5\d\d[ -]5\.7\./;

export const CUT_SHORT = 'Sending this e-mail was cut short. It may not have arrived.';

export function faultOf({ code, command, responseCode = 0, response = '', transmitted }: MailError): MailFault {
  // With no answer it may have been accepted, and another try would deliver it twice.
  if (transmitted && responseCode === 0) return { final: true, general: true, problem: CUT_SHORT };
  const atRecipient = code === 'EENVELOPE' && command === 'RCPT TO' && !ABOUT_THE_SENDER.test(response);
  if (atRecipient || command === 'DATA') {
    if (responseCode < 500) {
      return {
        final: false,
        general: false,
        problem: 'This e-mail was not accepted, though it was tried several times.',
      };
    }
    const problem = atRecipient ? 'This e-mail address was refused. Check the address.' : 'This e-mail was refused.';
    return { final: true, general: false, problem };
  }
  const turnedAway = code === 'EAUTH' || code === 'EENVELOPE';
  const cause = turnedAway ? 'The app’s e-mail service did not let it send' : 'The app’s e-mail service was down';
  return { final: false, general: true, problem: `${cause}. Your customer’s address is not the cause.` };
}
