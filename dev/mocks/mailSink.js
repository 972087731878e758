/** Stand-in for the mail server: `node dev/mocks/mailSink.js --port N` prints each message. */
import { parseArgs } from 'node:util';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_ADDRESS } from '../stack/ports.mjs';

const { values: options } = parseArgs({ options: { port: { type: 'string' } } });

async function printMessage(stream) {
  const { to, subject, text } = await simpleParser(stream);
  console.log(`To: ${to.text}\nSubject: ${subject}\n\n${text}`);
}

const server = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData(stream, session, callback) {
    printMessage(stream).then(() => callback(), callback);
  },
});
// A client that disconnects in mid-message raises an error here, which must not end the process.
server.on('error', (error) => console.error(error.message));
server.listen(Number(options.port), LOOPBACK_ADDRESS);
