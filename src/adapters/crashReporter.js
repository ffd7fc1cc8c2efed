import Bugsnag from '@bugsnag/expo';

/** Without `apiKey`, reporting is off: `Bugsnag.start` would throw. */
export function startCrashReporter(apiKey) {
  if (!apiKey) return { reportError: console.error };
  Bugsnag.start({
    apiKey,
    // Request and log breadcrumbs would hold search text and coordinates.
    enabledBreadcrumbTypes: ['error', 'state'],
  });
  return { reportError: (error) => Bugsnag.notify(error) };
}
