// A hard reload bypasses the worker, and the page's picture requests would then reach the host.
navigator.serviceWorker?.ready.then(({ active }) => active.postMessage('claim-clients'));

// After the load event, so that precaching does not compete with the first screen.
window.addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js'));
