/** Adds each breach of the Content Security Policy, on any page of a device, to `violations`. */
export async function watchPolicy(device, violations) {
  await device.exposeFunction('reportViolation', (violation) => void violations.push(violation));
  await device.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) =>
      globalThis.reportViolation(`${effectiveDirective} blocked ${blockedURI}`),
    ),
  );
}
