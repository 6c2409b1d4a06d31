// A throw-away server with one made-up student's year in it.
import { randomBytes } from 'node:crypto';
import { calendarDate } from '@grade/domain/records/calendar';
import { runServer } from '../tests/support/run-server';
import { seedAccount } from '../tests/support/seed-account';
import { studentYear } from '../tests/support/student-year';

const student = { email: 'demo@example.com', password: randomBytes(6).toString('hex') };
const stopAsked = new Promise((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
});

const server = await runServer({ PORT: process.env.PORT ?? '0' });
try {
  await seedAccount(server.url, student, studentYear({ seed: 1, today: calendarDate(new Date()) }));
  console.log(`Demo:     ${server.url}\nE-mail:   ${student.email}\nPassword: ${student.password}`);
  console.log('Ctrl+C stops the server and deletes its data.');
  await stopAsked;
} finally {
  await server.stop();
}
