// A worker thread of the parser process. V8's heap limit does not count the typed arrays into which streams
// are decompressed, and pdf.js blocks the main thread while it fills them, so this thread polls the RSS.

const MAX_RESIDENT_BYTES = 900 * 1024 * 1024;
const POLL_INTERVAL_MS = 20;

setInterval(() => {
  if (process.memoryUsage.rss() > MAX_RESIDENT_BYTES) process.kill(process.pid, 'SIGKILL');
}, POLL_INTERVAL_MS);
