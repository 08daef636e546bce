// `navigator.serviceWorker` is undefined on a page that is served without TLS.
window.addEventListener('load', () => {
  navigator.serviceWorker?.register('/service-worker.js').catch(console.error);
});
