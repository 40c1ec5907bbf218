const CONTENT_POLICY = [
  "default-src 'self'",
  // The QR decoder is WebAssembly.
  "script-src 'self' 'wasm-unsafe-eval'",
  // react-native-web, Expo's components and the printed poster write their own style elements.
  "style-src 'self' 'unsafe-inline'",
  // A file that someone has picked is shown, and read, before it is uploaded.
  "img-src 'self' blob: data:",
  "media-src 'self' blob:",
  "connect-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
];

/** These mean something only on a document, so no other answer spends a customer's data on them. */
export const PAGE_HEADERS = {
  'content-security-policy': CONTENT_POLICY.join('; '),
  'permissions-policy': 'camera=(self), microphone=(), geolocation=()',
  'referrer-policy': 'same-origin',
  // Browsers heed this only over HTTPS.
  'strict-transport-security': 'max-age=31536000',
};
